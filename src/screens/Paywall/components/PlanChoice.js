import { Text, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { planOf } from '../../../config/products';
import { THEME, TYPE } from '../../../constants/tokens';
import { styles } from '../styles';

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
      style={[styles.plan, isChosen && styles.chosenPlan]}
      {...props}
    >
      <Icon
        name={isChosen ? 'radio-button-on' : 'radio-button-off'}
        color={isChosen ? THEME.chosenText : THEME.secondary}
      />
      <View style={styles.planWords}>
        <View style={styles.planHeadline}>
          <Text style={TYPE.strong}>{name}</Text>
          <Text style={styles.price}>{price}</Text>
        </View>
        <Text style={TYPE.caption}>{renewal}</Text>
      </View>
    </Tappable>
  );
}
