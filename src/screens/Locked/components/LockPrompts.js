import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { Prompt } from '../../../components/Prompt';
import { RemedyButton } from '../../../components/RemedyButton';
import { ROUTES } from '../../../config/routes';

export function UnlockButton({ title = 'Unlock', kind = 'filled', testID }) {
  const navigation = useNavigation();
  return (
    <Button
      testID={testID}
      kind={kind}
      title={title}
      onPress={() => navigation.navigate(ROUTES.paywall)}
    />
  );
}

/** For someone who has paid, or is paying: why Pro is locked all the same. */
export function NoticePrompt({ notice, unlockID }) {
  return (
    <Prompt icon="alert-circle-outline" title={notice.title} message={notice.detail}>
      <RemedyButton kind="filled" remedy={notice.remedy} />
      <UnlockButton testID={unlockID} kind="bare" title="See plans" />
    </Prompt>
  );
}
