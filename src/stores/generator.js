import { create } from 'zustand';
import { RECORD_NAMES } from '../constants/recordNames';
import { firstSpreadHue, sample } from '../utils/color/modes';
import { hexOf } from '../utils/color/space';
import { createSpecimen, isSpecimen } from '../utils/color/specimen';
import { withNewest } from '../utils/history';
import { keepStored } from './keepStored';

const RECORD = {
  name: RECORD_NAMES.generator,
  accepts: ({ history, currentIndex, spreadHue }) =>
    history.every(isSpecimen) &&
    Number.isInteger(currentIndex) &&
    currentIndex in history &&
    Number.isFinite(spreadHue),
};

export const useGenerator = create(() => ({
  mode: null,
  history: [],
  currentIndex: -1,
  spreadHue: firstSpreadHue(),
}));

export const currentSpecimen = ({ history, currentIndex }) => history[currentIndex];

export const loadGenerator = () => keepStored(useGenerator, RECORD, ({ mode, ...kept }) => kept);

export const setMode = (mode) => useGenerator.setState({ mode });

export function generate() {
  useGenerator.setState((state) => {
    const { rgb, spreadHue } = sample(state.mode, state.spreadHue);
    return { ...withNewest(state, createSpecimen(hexOf(rgb), state.mode)), spreadHue };
  });
}

/** Starts in a mode, on the last color or else a first one. */
export function openGenerator(mode) {
  setMode(mode);
  if (!useGenerator.getState().history.length) generate();
}

export const stepBack = () =>
  useGenerator.setState(({ currentIndex }) => ({ currentIndex: Math.max(0, currentIndex - 1) }));

export const showColor = (hex) =>
  useGenerator.setState((state) =>
    currentSpecimen(state).hex === hex ? state : withNewest(state, createSpecimen(hex, state.mode)),
  );
