import { useState } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  Text,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, GAP, ROUND, THEME, TYPE } from '../constants/tokens';
import { ToastHost } from './ToastHost';

/**
 * A dialog, open while it is mounted. `children(closeThen)` renders its content, and
 * `closeThen(next)` closes it and then runs `next`: iOS cannot change screens under an open one.
 */
export function Dialog({ title, onClose, closesOutside = true, children }) {
  const insets = useSafeAreaInsets();
  const [afterDismiss, setAfterDismiss] = useState(null);

  function closeThen(next) {
    const finish = () => {
      onClose();
      next();
    };
    if (Platform.OS === 'ios') setAfterDismiss(() => finish);
    else finish();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={!afterDismiss}
      onDismiss={afterDismiss ?? undefined}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.card,
            { marginTop: insets.top + GAP.x4, marginBottom: insets.bottom + GAP.x4 },
          ]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text role="heading" style={TYPE.header}>
              {title}
            </Text>
            {children(closeThen)}
          </ScrollView>
        </View>
        {closesOutside && (
          <Pressable
            testID="outside-dialog"
            role="button"
            aria-label="Close"
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
        )}
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: GAP.x3,
    backgroundColor: THEME.scrim,
  },
  card: {
    ...COLUMN,
    flexShrink: 1,
    zIndex: 1,
    overflow: 'hidden',
    borderRadius: ROUND.dialog,
    backgroundColor: THEME.card,
  },
  content: { padding: GAP.x4, gap: GAP.x3 },
});
