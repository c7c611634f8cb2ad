import { Text, View } from 'react-native';
import { ColorDots } from '../../components/ColorDots';
import { Group } from '../../components/Group';
import { IconButton } from '../../components/IconButton';
import { Page, PageBody } from '../../components/Page';
import { Tappable } from '../../components/Tappable';
import { ROUTES } from '../../config/routes';
import { ROW, THEME, TYPE } from '../../constants/tokens';
import { useModeSamples } from '../../hooks/useModeSamples';
import { chooseMode, useGenerator } from '../../stores/generator';
import { MODES, MODE_IDS } from '../../utils/color/modes';
import { styles } from './styles';

function ModeRow({ mode, navigation }) {
  const { label, summary } = MODES[mode];
  const isChosen = useGenerator((state) => state.mode === mode);
  const samples = useModeSamples(mode);

  function choose() {
    chooseMode(mode);
    navigation.goBack();
  }

  return (
    <View style={[ROW, isChosen && styles.chosen]}>
      <Tappable
        testID={`mode-${mode}`}
        role="radio"
        aria-checked={isChosen}
        label={`${label}: ${summary}`}
        onPress={choose}
        style={styles.choice}
      >
        <View style={styles.words}>
          <Text style={[TYPE.strong, isChosen && styles.chosenText]}>{label}</Text>
          <Text style={TYPE.caption}>{summary}</Text>
        </View>
        <ColorDots hexes={samples} />
      </Tappable>
      <IconButton
        testID={`info-${mode}`}
        icon="information-circle-outline"
        ink={THEME.secondary}
        label={`About ${label}`}
        onPress={() => navigation.navigate(ROUTES.modeInfo, { mode })}
      />
    </View>
  );
}

export function ModesScreen({ navigation }) {
  return (
    <Page isModal title="Choose a mode">
      <PageBody>
        <Group>
          {MODE_IDS.map((mode) => (
            <ModeRow key={mode} mode={mode} navigation={navigation} />
          ))}
        </Group>
      </PageBody>
    </Page>
  );
}
