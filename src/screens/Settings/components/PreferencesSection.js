import { Switch, View } from 'react-native';
import { Chips } from '../../../components/Chips';
import { Tappable, UNCHANGED } from '../../../components/Tappable';
import { THEME } from '../../../constants/tokens';
import { setDefaultMode, setHaptics, useSettings } from '../../../stores/settings';
import { MODES } from '../../../utils/color/modes';
import { SWITCH_TRACK, styles } from '../styles';
import { Section } from './Section';
import { SettingRow } from './SettingRow';

export function PreferencesSection() {
  const { defaultMode, haptics } = useSettings();
  // A finger goes through the base control, where a double tap is one tap. Screen readers and
  // keyboards use the Switch itself.
  const hapticsSwitch = (
    <Tappable
      testID="haptics"
      role="none"
      accessible={false}
      focusable={false}
      tabIndex={-1}
      onPress={() => setHaptics(!haptics)}
      pressedStyle={UNCHANGED}
      style={styles.switch}
    >
      <View style={styles.untouchable}>
        <Switch
          // On a phone, Switch drops aria-label.
          accessibilityLabel="Haptics"
          value={haptics}
          onValueChange={setHaptics}
          trackColor={SWITCH_TRACK}
          thumbColor={THEME.card}
          activeThumbColor={THEME.card}
        />
      </View>
    </Tappable>
  );
  return (
    <Section title="Preferences">
      <SettingRow
        icon="color-palette-outline"
        title="Default mode"
        detail="The app opens in this mode."
      >
        <Chips
          name="default"
          label="Default mode"
          options={MODES}
          chosen={defaultMode}
          onChoose={setDefaultMode}
        />
      </SettingRow>
      <SettingRow icon="pulse-outline" title="Haptics" control={hapticsSwitch} />
    </Section>
  );
}
