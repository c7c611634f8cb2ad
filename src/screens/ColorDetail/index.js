import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { CloseButton } from '../../components/Page';
import { SpecimenView } from '../../components/SpecimenView';
import { GAP } from '../../constants/tokens';
import { showOnGenerate } from '../../hooks/showOnGenerate';
import { useColorRemoval } from '../../hooks/useColorRemoval';
import { AddToPaletteDialog } from './components/AddToPaletteDialog';

export function ColorDetailScreen({ navigation, route }) {
  const { hex } = route.params;
  const { remove, question } = useColorRemoval(() => navigation.goBack());
  const [isAdding, setIsAdding] = useState(false);

  const footer = (ink) => (
    <View style={styles.actions}>
      <ButtonRow>
        <Button testID="remove" ink={ink} title="Remove" onPress={() => remove(hex)} />
        <Button
          testID="add-to-palette"
          ink={ink}
          title="Add to palette"
          onPress={() => setIsAdding(true)}
        />
        <Button
          testID="show-on-generate"
          ink={ink}
          title="Show on Generate"
          onPress={() => showOnGenerate(navigation, hex)}
        />
      </ButtonRow>
    </View>
  );

  return (
    <>
      <SpecimenView
        hex={hex}
        toolbar={(ink) => <CloseButton ink={ink} style={styles.close} />}
        footer={footer}
      />
      {question && <ConfirmDialog {...question} />}
      {isAdding && <AddToPaletteDialog hex={hex} onClose={() => setIsAdding(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  close: { marginLeft: 'auto' },
  actions: { paddingBottom: GAP.x4 },
});
