import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, GAP, HUES, ROW, TYPE } from '../constants/tokens';
import { IconButton } from './IconButton';

export function CloseButton(props) {
  const navigation = useNavigation();
  return (
    <IconButton
      testID="close"
      icon="close"
      size={26}
      label="Close"
      onPress={() => navigation.goBack()}
      {...props}
    />
  );
}

/** A screen with a header. A modal has Close and keeps clear of the home bar. */
export function Page({ title, isModal = false, action, footer, children }) {
  const insets = useSafeAreaInsets();
  const paddingBottom = isModal ? insets.bottom : 0;
  return (
    <View style={[styles.page, !footer && { paddingBottom }]}>
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <View style={styles.headerRow}>
          <Text
            role="heading"
            maxFontSizeMultiplier={1.5}
            style={[styles.title, isModal ? TYPE.header : TYPE.title]}
          >
            {title}
          </Text>
          {action}
          {isModal && <CloseButton />}
        </View>
      </View>
      {children}
      {footer && (
        <View style={[styles.footer, { paddingBottom }]}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      )}
    </View>
  );
}

/** A page's scrolling column. It takes focus so that a keyboard can scroll it. */
export const PageBody = ({ children }) => (
  <ScrollView tabIndex={0} contentContainerStyle={BODY}>
    {children}
  </ScrollView>
);

export const BODY = { ...COLUMN, flexGrow: 1, padding: GAP.base, gap: GAP.snug };

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: HUES.page },
  header: { backgroundColor: HUES.card, borderBottomWidth: 1, borderColor: HUES.hairline },
  headerRow: { ...COLUMN, ...ROW, minHeight: 56, paddingLeft: GAP.base, paddingRight: GAP.tight },
  title: { flex: 1, paddingVertical: GAP.tight },
  footer: { backgroundColor: HUES.card, borderTopWidth: 1, borderColor: HUES.hairline },
  footerContent: {
    ...COLUMN,
    gap: GAP.tight,
    paddingHorizontal: GAP.base,
    paddingVertical: GAP.snug,
  },
});
