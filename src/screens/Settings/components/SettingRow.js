import { StyleSheet, Text, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { GAP, ROW, THEME, TYPE } from '../../../constants/tokens';

/** A row with an icon on the left. With `onPress` it is a button; `children` go beneath it. */
export function SettingRow({ icon, title, detail, control, children, ...props }) {
  const content = (
    <>
      <Icon name={icon} color={THEME.accent} />
      <View style={styles.words}>
        <Text style={TYPE.body}>{title}</Text>
        {detail && <Text style={TYPE.note}>{detail}</Text>}
      </View>
      {props.onPress ? <Icon name="chevron-forward" size={18} color={THEME.secondary} /> : control}
    </>
  );
  return (
    <>
      {props.onPress ? (
        <Tappable label={title} style={styles.row} {...props}>
          {content}
        </Tappable>
      ) : (
        <View style={styles.row} {...props}>
          {content}
        </View>
      )}
      {children && <View style={styles.beneath}>{children}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    ...ROW,
    gap: GAP.x3,
    minHeight: 52,
    paddingHorizontal: GAP.x4,
    paddingVertical: GAP.x3,
    outlineOffset: -2,
  },
  words: { flex: 1 },
  beneath: { paddingHorizontal: GAP.x4, paddingBottom: GAP.x4 },
});
