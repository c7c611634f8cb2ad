import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../config/routes';
import { Button } from './Button';
import { Prompt } from './Prompt';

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
