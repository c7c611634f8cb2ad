// What the Generate and Archive tabs show without Pro.
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Page, PageBody } from '../../components/Page';
import { ProPitch } from '../../components/ProPitch';
import { Prompt } from '../../components/Prompt';
import { useEntitlement } from '../../stores/entitlement';
import { currentSpecimen, useGenerator } from '../../stores/generator';
import { contrastOf } from '../../utils/color/contrast';
import { rgbOfHex } from '../../utils/color/space';
import { noticesOf } from '../../utils/entitlementWording';
import { FrostedReadout } from './components/FrostedReadout';
import { NoticePrompt, UnlockButton } from './components/LockPrompts';
import { styles } from './styles';

const useLockNotice = () => noticesOf(useEntitlement())[0];

export function LockedGenerateScreen() {
  const { hex } = useGenerator(currentSpecimen);
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { ink } = contrastOf(rgbOfHex(hex));
  const notice = useLockNotice();
  return (
    <View testID="swatch" style={[styles.swatch, { backgroundColor: hex, paddingTop: top }]}>
      {isFocused && <StatusBar style={ink === 'white' ? 'light' : 'dark'} />}
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.card}>
          <FrostedReadout />
        </View>
        <View style={styles.card}>
          {notice ? (
            <NoticePrompt notice={notice} unlockID="unlock" />
          ) : (
            <View style={styles.offer}>
              <Text role="heading" style={styles.appName}>
                Random Color Generator
              </Text>
              <ProPitch />
              <UnlockButton testID="unlock" />
            </View>
          )}
        </View>
      </ScrollView>
    </View>
  );
}

export function LockedArchiveScreen() {
  const notice = useLockNotice();
  return (
    <Page title="Archive">
      <PageBody>
        {notice ? (
          <NoticePrompt notice={notice} unlockID="unlock-archive" />
        ) : (
          <Prompt
            icon="lock-closed"
            title="The archive needs Pro"
            message="Anything you have saved is kept."
          >
            <UnlockButton testID="unlock-archive" />
          </Prompt>
        )}
      </PageBody>
    </Page>
  );
}
