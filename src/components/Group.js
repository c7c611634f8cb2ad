import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD, THEME } from '../constants/tokens';

/** A card of rows with a hairline between them. */
export function Group({ children, ...props }) {
  return (
    <View style={styles.group} {...props}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { ...CARD, overflow: 'hidden' },
  divided: { borderTopWidth: 1, borderColor: THEME.hairline },
});
