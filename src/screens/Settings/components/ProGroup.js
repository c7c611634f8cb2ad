import { useNavigation } from '@react-navigation/native';
import { Group } from '../../../components/Group';
import { planOf } from '../../../config/products';
import { ROUTES } from '../../../config/routes';
import { NOTHING_TO_RESTORE } from '../../../constants/statements';
import { showConfirmation, showProblem } from '../../../services/notices';
import { openSubscriptionPage } from '../../../services/externalLinks';
import { restorePro, useEntitlement } from '../../../stores/entitlement';
import { SettingRow } from './SettingRow';

function statusOf({ isPro, productId, expiresAt }) {
  if (!isPro) return { title: 'Pro is not active', detail: 'Anything you saved is kept.' };
  const { label, period } = planOf(productId);
  const title = `Pro: ${label}`;
  if (!period) return { title, detail: 'Yours to keep, with no renewal.' };
  const when = expiresAt
    ? `on ${new Date(expiresAt).toLocaleDateString(undefined, { dateStyle: 'long' })}`
    : `every ${period}`;
  return { title, detail: `Renews ${when} unless cancelled.` };
}

async function restore() {
  const result = await restorePro();
  if (result?.isPro) showConfirmation('Pro restored');
  else if (result?.refusal) showProblem("Couldn't restore", result.refusal.message);
  else if (result) showProblem('Nothing to restore', NOTHING_TO_RESTORE);
}

export function ProGroup() {
  const navigation = useNavigation();
  const entitlement = useEntitlement();
  const { isPro, tier, productId, busyWith } = entitlement;
  return (
    <Group>
      <SettingRow
        testID="pro-status"
        icon={isPro ? 'ribbon' : 'lock-closed-outline'}
        {...statusOf(entitlement)}
      />
      {tier !== 'lifetime' && (
        <SettingRow
          testID="see-plans"
          icon="pricetag-outline"
          title={isPro ? 'Change plan' : 'Unlock Pro'}
          onPress={() => navigation.navigate(ROUTES.paywall)}
        />
      )}
      <SettingRow
        testID="restore-purchases"
        icon="refresh-outline"
        title="Restore purchases"
        detail={busyWith && 'Waiting for the store…'}
        disabled={busyWith !== null}
        onPress={restore}
      />
      <SettingRow
        testID="manage-subscription"
        role="link"
        icon="card-outline"
        title="Manage subscription"
        onPress={() => openSubscriptionPage(productId)}
      />
    </Group>
  );
}
