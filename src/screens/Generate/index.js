import { ConfirmDialog } from '../../components/ConfirmDialog';
import { SpecimenView } from '../../components/SpecimenView';
import { Toolbar } from './components/Toolbar';
import { useGenerate } from './useGenerate';

export function GenerateScreen() {
  const { specimen, isFirstColor, next, toggleSaved, question } = useGenerate();
  return (
    <>
      <SpecimenView
        hex={specimen.hex}
        hint={isFirstColor ? 'Tap for a new color' : null}
        onSwatchPress={next}
        toolbar={(ink) => <Toolbar hex={specimen.hex} ink={ink} onStar={toggleSaved} />}
      />
      {question && <ConfirmDialog {...question} />}
    </>
  );
}
