import { useCallback } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { Chips } from '../../components/Chips';
import { Page } from '../../components/Page';
import { ProblemText } from '../../components/ProblemText';
import { Prompt } from '../../components/Prompt';
import { ROUTES } from '../../config/routes';
import { COLUMN, GAP, THEME } from '../../constants/tokens';
import { loadArchive } from '../../stores/archive';
import { CardGrid } from './components/CardGrid';
import { ColorTile } from './components/ColorTile';
import { PaletteCard } from './components/PaletteCard';
import { SelectionActions } from './components/SelectionActions';
import { useArchiveScreen } from './useArchiveScreen';

const SEGMENTS = { colors: { label: 'Colors' }, palettes: { label: 'Palettes' } };

const EMPTY = {
  colors: <Prompt icon="star-outline" title="Tap the star on any color to keep it." />,
  palettes: (
    <Prompt
      icon="albums-outline"
      title="No palettes yet"
      message="Select some saved colors, then choose Create palette."
    />
  ),
};

export function ArchiveScreen({ navigation }) {
  const {
    status,
    hexes,
    palettes,
    segment,
    setSegment,
    selection,
    toggle,
    startSelecting,
    stopSelecting,
  } = useArchiveScreen();
  const openColor = useCallback(
    (hex) => navigation.navigate(ROUTES.colorDetail, { hex }),
    [navigation],
  );
  const openPalette = useCallback(
    (id) => navigation.navigate(ROUTES.palette, { id }),
    [navigation],
  );

  function show(next) {
    stopSelecting();
    setSegment(next);
  }

  const action = selection ? (
    <Button testID="stop-selecting" kind="bare" title="Done" onPress={stopSelecting} />
  ) : (
    segment === 'colors' &&
    hexes.length > 0 && (
      <Button testID="select" kind="bare" title="Select" onPress={startSelecting} />
    )
  );
  const empty = {
    loading: (
      <ActivityIndicator
        aria-label="Opening the archive"
        color={THEME.accent}
        style={styles.loading}
      />
    ),
    whole: EMPTY[segment],
  }[status];

  return (
    <Page
      title={selection ? `${selection.length} selected` : 'Archive'}
      action={action}
      footer={
        selection && (
          <SelectionActions
            hexes={selection}
            onDeleted={stopSelecting}
            onPaletteCreated={() => show('palettes')}
          />
        )
      }
    >
      <View style={styles.top}>
        <Chips name="segment" label="Show" options={SEGMENTS} chosen={segment} onChoose={show} />
        {status === 'partial' && (
          <>
            <ProblemText>Some of the archive could not be read. Nothing was erased.</ProblemText>
            <ButtonRow>
              <Button testID="reload-archive" title="Retry" onPress={loadArchive} />
            </ButtonRow>
          </>
        )}
      </View>
      {segment === 'colors' ? (
        <CardGrid
          key="colors"
          data={hexes}
          keyExtractor={(hex) => hex}
          ListEmptyComponent={empty}
          renderCard={(hex) => (
            <ColorTile
              hex={hex}
              isSelecting={!!selection}
              isSelected={!!selection?.includes(hex)}
              onOpen={openColor}
              onToggle={toggle}
            />
          )}
        />
      ) : (
        <CardGrid
          key="palettes"
          data={palettes}
          ListEmptyComponent={empty}
          renderCard={(palette) => <PaletteCard palette={palette} onOpen={openPalette} />}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  top: { ...COLUMN, gap: GAP.x2, paddingHorizontal: GAP.x4, paddingVertical: GAP.x3 },
  loading: { flexGrow: 1 },
});
