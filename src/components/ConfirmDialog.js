import { Text } from 'react-native';
import { TYPE } from '../constants/tokens';
import { Button, ButtonRow } from './Button';
import { Dialog } from './Dialog';

export function ConfirmDialog({ title, message, action, onConfirm, onClose }) {
  return (
    <Dialog title={title} onClose={onClose}>
      {(closeThen) => (
        <>
          <Text style={TYPE.body}>{message}</Text>
          <ButtonRow>
            <Button testID="cancel" title="Cancel" onPress={onClose} />
            <Button
              testID="confirm"
              kind="filled"
              title={action}
              onPress={() => closeThen(onConfirm)}
            />
          </ButtonRow>
        </>
      )}
    </Dialog>
  );
}
