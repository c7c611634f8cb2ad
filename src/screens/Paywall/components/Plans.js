import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ProblemText } from '../../../components/ProblemText';
import { Spinner } from '../../../components/Spinner';
import { styles } from '../styles';
import { PlanChoice } from './PlanChoice';

/** The plans on sale, or what there is to say while there are none. */
export function Plans({ offer, chosen, ownedId, onChoose, disabled }) {
  if (offer.problem) {
    return (
      <View testID="offer-problem" style={styles.notice}>
        <ProblemText>{offer.problem}</ProblemText>
        <Button testID="reload-products" title="Retry" onPress={offer.reload} />
      </View>
    );
  }
  if (!offer.products) return <Spinner label="Loading plans" style={styles.loading} />;
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.plans}>
      {offer.products.map((product) => (
        <PlanChoice
          key={product.tier}
          product={product}
          isChosen={product === chosen}
          isOwned={product.productId === ownedId}
          disabled={disabled}
          onPress={() => onChoose(product.productId)}
        />
      ))}
    </View>
  );
}
