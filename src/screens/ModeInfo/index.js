import { StyleSheet, Text, View } from 'react-native';
import { Group } from '../../components/Group';
import { Page, PageBody } from '../../components/Page';
import { CARD, GAP, ROW, TYPE } from '../../constants/tokens';
import { useModeSamples } from '../../hooks/useModeSamples';
import { ruleOf } from '../../utils/color/modeRule';
import { MODES } from '../../utils/color/modes';
import { colorOfHex } from '../../utils/color/specimen';

export function ModeInfoScreen({ route }) {
  const { mode } = route.params;
  const { words, ranges } = ruleOf(mode);
  const samples = useModeSamples(mode);
  return (
    <Page isModal title={MODES[mode].label}>
      <PageBody>
        <View style={styles.samples}>
          {samples.map((hex, index) => (
            <View
              key={index}
              testID="mode-sample"
              accessible
              role="img"
              aria-label={`${colorOfHex(hex).name} ${hex}`}
              style={[styles.sample, { backgroundColor: hex }]}
            />
          ))}
        </View>
        <Text style={TYPE.body}>{words}</Text>
        <Group>
          {ranges.map(([label, range]) => (
            <View key={label} accessible style={styles.range}>
              <Text style={TYPE.body}>{label}</Text>
              <Text style={styles.value}>{range}</Text>
            </View>
          ))}
        </Group>
        <Text style={TYPE.note}>
          Every color is kept as whole RGB values. HEX is those three numbers in base 16, and HSL is
          worked out from them, so all three codes agree.
        </Text>
      </PageBody>
    </Page>
  );
}

const styles = StyleSheet.create({
  samples: { ...CARD, flexDirection: 'row', overflow: 'hidden' },
  sample: { flex: 1, height: 132 },
  range: {
    ...ROW,
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: GAP.x4,
    paddingHorizontal: GAP.x4,
    paddingVertical: GAP.x3,
  },
  value: { ...TYPE.code, flexShrink: 1 },
});
