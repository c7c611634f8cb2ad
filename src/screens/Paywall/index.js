import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { Page, PageBody } from '../../components/Page';
import { ProblemText } from '../../components/ProblemText';
import { Prompt } from '../../components/Prompt';
import { GAP, ROUND, THEME, TYPE } from '../../constants/tokens';
import { testStore } from '../../stores/entitlement';
import { PlanChoice } from './components/PlanChoice';
import { SmallPrint } from './components/SmallPrint';
import { usePaywall } from './usePaywall';

export function PaywallScreen({ navigation }) {
  const { offer, tier, product, pickTier, busyWith, outcome, actions } = usePaywall(navigation);
  const isBusy = busyWith !== null;

  const footer = (
    <>
      {outcome && (
        <ProblemText style={!outcome.isFailure && styles.calm}>{outcome.message}</ProblemText>
      )}
      {isBusy && (
        <Text role="status" style={TYPE.note}>
          Waiting for the store…
        </Text>
      )}
      <ButtonRow>
        <Button
          testID="restore"
          title="Restore"
          isBusy={busyWith === 'restore'}
          disabled={isBusy}
          onPress={actions.restore}
        />
        {outcome?.retry === 'restore' && (
          <Button testID="retry" title="Retry" onPress={actions.restore} />
        )}
        <Button
          testID="purchase"
          kind="filled"
          title={outcome?.retry === 'purchase' ? 'Retry' : 'Purchase'}
          isBusy={busyWith === 'purchase'}
          disabled={isBusy || !product || product.tier === tier}
          onPress={actions.purchase}
        />
      </ButtonRow>
    </>
  );

  return (
    <Page isModal title="Random Color Pro" footer={footer}>
      <PageBody>
        <Text style={TYPE.body}>
          Eight modes, one-tap copying, an unlimited archive and every export format.
        </Text>
        {testStore && (
          <Text style={styles.testStore}>This is a test store. Nothing is charged.</Text>
        )}
        {offer.problem && (
          <Prompt
            icon="cloud-offline-outline"
            title="Plans are unavailable"
            message={offer.problem}
          >
            <Button testID="reload-products" title="Retry" onPress={offer.reload} />
          </Prompt>
        )}
        {!offer.problem && !offer.products && (
          <ActivityIndicator
            aria-label="Loading plans"
            color={THEME.accent}
            style={styles.loading}
          />
        )}
        {offer.products && (
          <View role="radiogroup" aria-label="Plan" style={styles.plans}>
            {offer.products.map((each) => (
              <PlanChoice
                key={each.tier}
                product={each}
                isChosen={each === product}
                isOwned={each.tier === tier}
                disabled={isBusy}
                onPress={() => pickTier(each.tier)}
              />
            ))}
          </View>
        )}
        {tier !== 'none' && product?.tier === 'lifetime' && (
          <Text style={TYPE.note}>
            Buying Lifetime does not cancel your subscription. Cancel it under Manage subscription
            in Settings.
          </Text>
        )}
        <SmallPrint />
      </PageBody>
    </Page>
  );
}

const styles = StyleSheet.create({
  testStore: {
    ...TYPE.note,
    color: THEME.text,
    padding: GAP.x2,
    borderRadius: ROUND.control,
    backgroundColor: THEME.hairline,
    textAlign: 'center',
  },
  calm: { color: THEME.text },
  loading: { padding: GAP.x8 },
  plans: { gap: GAP.x2 },
});
