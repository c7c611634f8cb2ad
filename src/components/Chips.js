import { StyleSheet, Text, View } from 'react-native';
import { GAP, ROUND, THEME, TYPE } from '../constants/tokens';
import { Tappable } from './Tappable';

/** A choice of one. `options` maps each id to `{ label }`; a chip's test id is `{name}-{id}`. */
export function Chips({ name, label, options, chosen, onChoose, chipStyle }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {Object.entries(options).map(([id, option]) => (
        <Tappable
          key={id}
          testID={`${name}-${id}`}
          role="radio"
          label={option.label}
          aria-checked={id === chosen}
          onPress={() => onChoose(id)}
          style={[styles.chip, chipStyle, id === chosen && styles.chosen]}
        >
          <Text style={[TYPE.label, id === chosen && styles.chosenText]}>{option.label}</Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.x2 },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: GAP.x3,
    borderRadius: ROUND.pill,
    borderWidth: 1,
    borderColor: THEME.outline,
    backgroundColor: THEME.card,
  },
  chosen: { borderColor: THEME.chosenText, backgroundColor: THEME.chosen },
  chosenText: { color: THEME.chosenText },
});
