import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Tappable } from '../../../components/Tappable';
import { ROUTES } from '../../../config/routes';
import { GAP, ROUND, ROW, TYPE } from '../../../constants/tokens';
import { useArchive } from '../../../stores/archive';
import { stepBack, useGenerator } from '../../../stores/generator';
import { MODES } from '../../../utils/color/modes';

const BackButton = memo(function BackButton({ ink }) {
  const canGoBack = useGenerator(({ currentIndex }) => currentIndex > 0);
  return (
    <IconButton
      testID="back"
      icon="arrow-back"
      size={24}
      ink={ink}
      label="Previous color"
      disabled={!canGoBack}
      onPress={stepBack}
    />
  );
});

const ModeChip = memo(function ModeChip({ ink }) {
  const navigation = useNavigation();
  const { label } = MODES[useGenerator(({ mode }) => mode)];
  return (
    <Tappable
      testID="mode-chip"
      label={`Mode: ${label}`}
      ink={ink}
      onPress={() => navigation.navigate(ROUTES.modes)}
      style={[styles.chip, { borderColor: ink }]}
    >
      <Text style={[TYPE.strong, { color: ink }]}>{label}</Text>
      <Icon name="chevron-down" size={16} color={ink} />
    </Tappable>
  );
});

export function Toolbar({ hex, ink, onStar }) {
  const isSaved = useArchive(({ colors }) => colors.byHex.has(hex));
  return (
    <>
      {/* On web a disabled button lets taps through, which here would reach the swatch. */}
      <View>
        <BackButton ink={ink} />
      </View>
      <ModeChip ink={ink} />
      <IconButton
        testID="star"
        role="switch"
        aria-checked={isSaved}
        icon={isSaved ? 'star' : 'star-outline'}
        size={24}
        ink={ink}
        label="Save color"
        onPress={onStar}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...ROW,
    gap: GAP.x1,
    paddingLeft: GAP.x4,
    paddingRight: GAP.x3,
    borderWidth: 1,
    borderRadius: ROUND.pill,
  },
});
