import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { Prompt } from '../../../components/Prompt';
import { ROUTES } from '../../../config/routes';

export function UnlockPrompt({ title, message, testID }) {
  const navigation = useNavigation();
  return (
    <Prompt icon="lock-closed" title={title} message={message}>
      <Button
        testID={testID}
        kind="filled"
        title="Unlock"
        onPress={() => navigation.navigate(ROUTES.paywall)}
      />
    </Prompt>
  );
}
