import { StyleSheet, Text, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { planOf } from '../../../config/products';
import { GAP, HUES, ROUND, ROW, TYPE } from '../../../constants/tokens';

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
        color={isChosen ? HUES.chosenText : HUES.secondary}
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
    gap: GAP.snug,
    padding: GAP.snug,
    borderWidth: 1,
    borderColor: HUES.outline,
    borderRadius: ROUND.card,
    backgroundColor: HUES.card,
  },
  chosen: { borderColor: HUES.chosenText, backgroundColor: HUES.chosen },
  words: { flex: 1 },
  headline: { ...ROW, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: GAP.tight },
  price: { ...TYPE.strong, flexShrink: 1 },
});
