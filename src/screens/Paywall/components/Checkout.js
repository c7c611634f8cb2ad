import { Button, ButtonRow } from '../../../components/Button';
import { ProblemText } from '../../../components/ProblemText';
import { WAITING_FOR_STORE } from '../../../constants/statements';
import { styles } from '../styles';

/** The footer. A request that was refused is tried again by its own button. */
export function Checkout({ busyWith, refusal, canPurchase, onPurchase, onRestore }) {
  const isBusy = busyWith !== null;
  const toRetry = refusal?.reason === 'empty' ? null : refusal?.request;
  const message = isBusy ? WAITING_FOR_STORE : refusal?.message;
  const isAlarming = !isBusy && refusal?.isFailure;
  return (
    <>
      {message && <ProblemText style={!isAlarming && styles.calm}>{message}</ProblemText>}
      <ButtonRow>
        <Button
          testID="restore"
          kind="bare"
          title={toRetry === 'restore' ? 'Retry restore' : 'Restore'}
          isBusy={busyWith === 'restore'}
          disabled={isBusy}
          onPress={onRestore}
        />
        <Button
          testID="purchase"
          kind="filled"
          title={toRetry === 'purchase' ? 'Retry' : 'Purchase'}
          isBusy={busyWith === 'purchase'}
          disabled={isBusy || !canPurchase}
          onPress={onPurchase}
        />
      </ButtonRow>
    </>
  );
}
