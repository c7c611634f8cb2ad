import { Switch } from 'react-native';
import { Chips } from '../../../components/Chips';
import { THEME } from '../../../constants/tokens';
import { setDefaultMode, setHaptics, useSettings } from '../../../stores/settings';
import { MODES } from '../../../utils/color/modes';
import { SWITCH_TRACK, styles } from '../styles';
import { Section } from './Section';
import { SettingRow } from './SettingRow';

export function PreferencesSection() {
  const { defaultMode, haptics } = useSettings();
  const hapticsSwitch = (
    <Switch
      testID="haptics"
      // On a phone, Switch drops aria-label.
      accessibilityLabel="Haptics"
      value={haptics}
      onValueChange={setHaptics}
      trackColor={SWITCH_TRACK}
      thumbColor={THEME.card}
      activeThumbColor={THEME.card}
      style={styles.switch}
    />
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
