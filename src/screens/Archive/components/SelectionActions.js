import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, ButtonRow } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Dialog } from '../../../components/Dialog';
import { PaletteNameForm } from '../../../components/PaletteNameForm';
import { ROUTES } from '../../../config/routes';
import { showProblem } from '../../../services/notices';
import { deleteColors, palettesHolding } from '../../../stores/archive';
import { createPalette } from '../../../stores/palettes';
import { sizeProblem } from '../../../utils/palette';
import { counted } from '../../../utils/wording';

function deletionWarning(hexes) {
  const holders = palettesHolding(hexes).length;
  return `${holders ? `This also changes ${counted(holders, 'palette')}. ` : ''}It can't be undone.`;
}

export function SelectionActions({ hexes, onDeleted, onPaletteCreated }) {
  const navigation = useNavigation();
  const [asking, setAsking] = useState(null);
  const close = () => setAsking(null);
  const disabled = hexes.length === 0;

  function askForName() {
    const problem = sizeProblem(hexes.length);
    if (problem) showProblem('Too many colors', problem);
    else setAsking('name');
  }

  function deleteAll() {
    deleteColors(hexes);
    onDeleted();
  }

  return (
    <>
      <ButtonRow>
        <Button
          testID="delete-selection"
          title="Delete"
          disabled={disabled}
          onPress={() => setAsking('delete')}
        />
        <Button
          testID="export-selection"
          title="Export"
          disabled={disabled}
          onPress={() => navigation.navigate(ROUTES.export, { title: 'Colors', hexes })}
        />
        <Button
          testID="create-palette"
          kind="filled"
          title="Create palette"
          disabled={disabled}
          onPress={askForName}
        />
      </ButtonRow>
      {asking === 'delete' && (
        <ConfirmDialog
          title={`Delete ${counted(hexes.length, 'color')}?`}
          message={deletionWarning(hexes)}
          action="Delete"
          onConfirm={deleteAll}
          onClose={close}
        />
      )}
      {asking === 'name' && (
        <Dialog title="New palette" closesOutside={false} onClose={close}>
          {(closeThen) => (
            <PaletteNameForm
              action="Create"
              onSubmit={(name) => createPalette(name, hexes)}
              onDone={() => closeThen(onPaletteCreated)}
              onCancel={close}
            />
          )}
        </Dialog>
      )}
    </>
  );
}
