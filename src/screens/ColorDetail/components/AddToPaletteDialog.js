import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button, ButtonRow } from '../../../components/Button';
import { ColorDots } from '../../../components/ColorDots';
import { Dialog } from '../../../components/Dialog';
import { PaletteNameForm } from '../../../components/PaletteNameForm';
import { Tappable } from '../../../components/Tappable';
import { GAP, ROUND, ROW, THEME, TYPE } from '../../../constants/tokens';
import { showConfirmation, showProblem } from '../../../services/notices';
import { useArchive } from '../../../stores/archive';
import { addToPalette, createPalette } from '../../../stores/palettes';
import { paletteLabel, paletteSize } from '../../../utils/wording';

const confirm = () => showConfirmation('Added to palette');

export function AddToPaletteDialog({ hex, onClose }) {
  const palettes = useArchive((state) => state.palettes);
  const [isNaming, setIsNaming] = useState(palettes.length === 0);

  function add(id, closeThen) {
    const problem = addToPalette(id, hex);
    if (problem) showProblem("Couldn't add the color", problem);
    else closeThen(confirm);
  }

  return (
    <Dialog
      title={isNaming ? 'New palette' : 'Add to palette'}
      closesOutside={!isNaming}
      onClose={onClose}
    >
      {(closeThen) =>
        isNaming ? (
          <PaletteNameForm
            action="Create"
            onSubmit={(name) => createPalette(name, [hex])}
            onDone={() => closeThen(confirm)}
            onCancel={onClose}
          />
        ) : (
          <>
            {palettes.map((palette) => (
              <Tappable
                key={palette.id}
                testID="palette-choice"
                label={paletteLabel(palette)}
                onPress={() => add(palette.id, closeThen)}
                style={styles.choice}
              >
                <View style={styles.words}>
                  <Text style={TYPE.strong}>{palette.name}</Text>
                  <Text style={TYPE.caption}>{paletteSize(palette)}</Text>
                </View>
                <ColorDots hexes={palette.hexes} />
              </Tappable>
            ))}
            <ButtonRow>
              <Button testID="cancel" title="Cancel" onPress={onClose} />
              <Button
                testID="new-palette"
                kind="filled"
                title="New palette"
                onPress={() => setIsNaming(true)}
              />
            </ButtonRow>
          </>
        )
      }
    </Dialog>
  );
}

const styles = StyleSheet.create({
  choice: {
    ...ROW,
    gap: GAP.x2,
    paddingHorizontal: GAP.x3,
    paddingVertical: GAP.x2,
    borderWidth: 1,
    borderColor: THEME.hairline,
    borderRadius: ROUND.control,
  },
  words: { flex: 1 },
});
