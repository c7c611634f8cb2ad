import { Text, View } from 'react-native';
import { Group } from '../../components/Group';
import { Page, PageBody } from '../../components/Page';
import { TYPE } from '../../constants/tokens';
import { useModeSamples } from '../../hooks/useModeSamples';
import { ruleOf } from '../../utils/color/modeRule';
import { MODES } from '../../utils/color/modes';
import { colorOfHex } from '../../utils/color/specimen';
import { styles } from './styles';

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
          worked out from them, with a decimal where whole numbers would give another color.
        </Text>
      </PageBody>
    </Page>
  );
}
