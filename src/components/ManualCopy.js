import { useEffect } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { GAP, ROUND, THEME, TYPE } from '../constants/tokens';
import { forgetFailedCopy, useCopying } from '../stores/copying';
import { IconButton } from './IconButton';

/** Any palette fits. The export of a large selection would take seconds to lay out. */
const MAX_LENGTH = 15000;

/** After a failed copy, its text to select by hand, until it is closed or `subject` changes. */
export function ManualCopy({ subject, style }) {
  const text = useCopying(({ failedText }) => failedText);
  useEffect(() => {
    forgetFailedCopy();
    return forgetFailedCopy;
  }, [subject]);
  if (!text) return null;
  return (
    <View collapsable={false} style={style}>
      <View style={styles.box}>
        <View style={styles.words}>
          {text.length > MAX_LENGTH ? (
            <Text style={TYPE.note}>This is too long to select by hand. Use Share instead.</Text>
          ) : (
            <>
              <Text style={TYPE.note}>Select the text to copy it by hand</Text>
              <ScrollView nestedScrollEnabled tabIndex={0} style={styles.window}>
                <Text testID="manual-copy" selectable style={styles.text}>
                  {text}
                </Text>
              </ScrollView>
            </>
          )}
        </View>
        <IconButton
          testID="close-manual-copy"
          icon="close"
          label="Close the text"
          onPress={forgetFailedCopy}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderWidth: 1,
    borderColor: THEME.accentText,
    borderRadius: ROUND.control,
    backgroundColor: THEME.card,
  },
  words: { flex: 1, gap: GAP.x1, paddingVertical: GAP.x3, paddingLeft: GAP.x3 },
  window: { maxHeight: 96 },
  text: { ...TYPE.code, fontSize: 16 },
});
