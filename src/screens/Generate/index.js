import { useCallback } from 'react';
import { RemoveColorsDialog } from '../../components/RemoveColorsDialog';
import { SpecimenView } from '../../components/SpecimenView';
import { Toolbar } from './components/Toolbar';
import { useGenerate } from './useGenerate';

export function GenerateScreen() {
  const { hex, isFirstColor, next, toggleSaved, hexInQuestion, dropQuestion } = useGenerate();
  const toolbar = useCallback((ink) => <Toolbar ink={ink} onStar={toggleSaved} />, [toggleSaved]);
  return (
    <>
      <SpecimenView
        hex={hex}
        hint={isFirstColor ? 'Tap for a new color' : null}
        onSwatchPress={next}
        toolbar={toolbar}
      />
      {hexInQuestion && <RemoveColorsDialog hexes={[hexInQuestion]} onClose={dropQuestion} />}
    </>
  );
}
