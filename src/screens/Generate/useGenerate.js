import { useCallback } from 'react';
import { useColorRemoval } from '../../hooks/useColorRemoval';
import { saveColor, useArchive } from '../../stores/archive';
import { currentSpecimen, generate, useGenerator } from '../../stores/generator';
import { vibrateIfAllowed } from '../../stores/settings';

function next() {
  generate();
  vibrateIfAllowed('tap');
}

export function useGenerate() {
  const specimen = useGenerator(currentSpecimen);
  const isFirstColor = useGenerator(({ history }) => history.length === 1);
  const { remove, question } = useColorRemoval();

  const toggleSaved = useCallback(() => {
    const current = currentSpecimen(useGenerator.getState());
    if (useArchive.getState().colors.byHex.has(current.hex)) remove(current.hex);
    else saveColor(current);
    vibrateIfAllowed('tap');
  }, [remove]);

  return { specimen, isFirstColor, next, toggleSaved, question };
}
