import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Dialog } from '../../components/Dialog';
import { BODY, Page } from '../../components/Page';
import { PaletteNameForm } from '../../components/PaletteNameForm';
import { Prompt } from '../../components/Prompt';
import { ROUTES } from '../../config/routes';
import { deletePalette, useArchive } from '../../stores/archive';
import { renamePalette } from '../../stores/palettes';
import { PaletteColorRow } from './components/PaletteColorRow';

const EMPTY = (
  <Prompt
    icon="albums-outline"
    title="Empty"
    message="Open a saved color and choose Add to palette."
  />
);

export function PaletteScreen({ navigation, route }) {
  const { id } = route.params;
  const palette = useArchive(({ palettes }) => palettes.find((each) => each.id === id));
  const [asking, setAsking] = useState(null);
  if (!palette) return null;

  const { name, hexes } = palette;
  const close = () => setAsking(null);

  function deleteAndLeave() {
    navigation.goBack();
    deletePalette(id);
  }

  const footer = (
    <ButtonRow>
      <Button testID="delete-palette" title="Delete" onPress={() => setAsking('delete')} />
      <Button testID="rename-palette" title="Rename" onPress={() => setAsking('name')} />
      <Button
        testID="export-palette"
        kind="filled"
        title="Export"
        disabled={hexes.length === 0}
        onPress={() => navigation.navigate(ROUTES.export, { title: name, hexes })}
      />
    </ButtonRow>
  );

  return (
    <Page isModal title={name} footer={footer}>
      <FlatList
        data={hexes}
        keyExtractor={(hex) => hex}
        contentContainerStyle={styles.list}
        ListEmptyComponent={EMPTY}
        renderItem={({ item, index }) => (
          <PaletteColorRow
            paletteId={id}
            hex={item}
            isFirst={index === 0}
            isLast={index === hexes.length - 1}
          />
        )}
      />
      {asking === 'delete' && (
        <ConfirmDialog
          title={`Delete “${name}”?`}
          message="Its colors stay in the archive."
          action="Delete"
          onConfirm={deleteAndLeave}
          onClose={close}
        />
      )}
      {asking === 'name' && (
        <Dialog title="Rename palette" closesOutside={false} onClose={close}>
          {() => (
            <PaletteNameForm
              initialName={name}
              action="Rename"
              onSubmit={(typed) => renamePalette(id, typed)}
              onDone={close}
              onCancel={close}
            />
          )}
        </Dialog>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ list: { ...BODY, gap: 0 } });
