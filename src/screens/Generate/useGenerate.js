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

  function toggleSaved() {
    if (useArchive.getState().colors.byHex.has(specimen.hex)) remove(specimen.hex);
    else saveColor(specimen);
    vibrateIfAllowed('tap');
  }

  return { specimen, isFirstColor, next, toggleSaved, question };
}
