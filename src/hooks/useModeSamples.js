import { useState } from 'react';
import { sampleRun } from '../utils/color/modes';
import { hexOf } from '../utils/color/space';

/** Five hexes freshly drawn from a mode, steady for as long as the caller is mounted. */
export const useModeSamples = (mode) => useState(() => sampleRun(mode, 5).map(hexOf))[0];
