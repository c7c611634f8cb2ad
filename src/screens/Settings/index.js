import { Switch } from 'react-native';
import { Chips } from '../../components/Chips';
import { Group } from '../../components/Group';
import { Page, PageBody } from '../../components/Page';
import { PRIVACY_STATEMENT } from '../../constants/statements';
import { THEME } from '../../constants/tokens';
import { testStore } from '../../stores/entitlement';
import { setDefaultMode, setHaptics, useSettings } from '../../stores/settings';
import { MODES } from '../../utils/color/modes';
import { ProGroup } from './components/ProGroup';
import { SettingRow } from './components/SettingRow';
import { TestStoreGroup } from './components/TestStoreGroup';

const TRACK = { true: THEME.accent, false: THEME.outline };

export function SettingsScreen() {
  const { defaultMode, haptics } = useSettings();
  const hapticsSwitch = (
    <Switch
      testID="haptics"
      aria-label="Haptics"
      value={haptics}
      onValueChange={setHaptics}
      trackColor={TRACK}
      thumbColor={THEME.card}
      activeThumbColor={THEME.card}
      hitSlop={12}
    />
  );
  return (
    <Page title="Settings">
      <PageBody>
        <ProGroup />
        <Group>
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
        </Group>
        <Group>
          <SettingRow icon="shield-checkmark-outline" title="Privacy" detail={PRIVACY_STATEMENT} />
        </Group>
        {testStore && <TestStoreGroup testStore={testStore} />}
      </PageBody>
    </Page>
  );
}
