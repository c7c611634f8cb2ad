import { ConfirmDialog } from '../../components/ConfirmDialog';
import { SpecimenView } from '../../components/SpecimenView';
import { useIsPro } from '../../stores/entitlement';
import { LockedSwatch } from './components/LockedSwatch';
import { Toolbar } from './components/Toolbar';
import { useGenerate } from './useGenerate';

export function GenerateScreen() {
  const isPro = useIsPro();
  const { specimen, isFirstColor, next, toggleSaved, question } = useGenerate();
  if (!isPro) return <LockedSwatch hex={specimen.hex} />;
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
