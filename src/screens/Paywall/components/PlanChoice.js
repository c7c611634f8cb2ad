import { StyleSheet, Text, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { planOf } from '../../../config/products';
import { GAP, ROUND, ROW, THEME, TYPE } from '../../../constants/tokens';

export function PlanChoice({ product, isChosen, isOwned, ...props }) {
  const { label, period } = planOf(product.productId);
  const name = isOwned ? `${label} (current)` : label;
  const price = `${product.priceString} ${period ? `a ${period}` : 'once'}`;
  const renewal = period ? `Renews every ${period} until cancelled` : 'One payment, no renewal';
  return (
    <Tappable
      testID={`product-${product.tier}`}
      role="radio"
      aria-checked={isChosen}
      label={`${name}, ${price}. ${renewal}`}
      style={[styles.plan, isChosen && styles.chosen]}
      {...props}
    >
      <Icon
        name={isChosen ? 'radio-button-on' : 'radio-button-off'}
        color={isChosen ? THEME.chosenText : THEME.secondary}
      />
      <View style={styles.words}>
        <View style={styles.headline}>
          <Text style={TYPE.strong}>{name}</Text>
          <Text style={styles.price}>{price}</Text>
        </View>
        <Text style={TYPE.caption}>{renewal}</Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  plan: {
    ...ROW,
    gap: GAP.x3,
    padding: GAP.x3,
    borderWidth: 1,
    borderColor: THEME.outline,
    borderRadius: ROUND.card,
    backgroundColor: THEME.card,
  },
  chosen: { borderColor: THEME.chosenText, backgroundColor: THEME.chosen },
  words: { flex: 1 },
  headline: { ...ROW, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: GAP.x2 },
  price: { ...TYPE.strong, flexShrink: 1 },
});
