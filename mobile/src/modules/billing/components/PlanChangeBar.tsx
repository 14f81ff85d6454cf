import { comparePlans, type PaidPlan, type Plan, type Subscription } from '@tickover/contracts/billing';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button } from '../../../components/ui';
import { useLinks } from '../../../hooks/useLinks';
import { showToast } from '../../../store/toastStore';
import { usePrices } from '../hooks/usePrices';
import { usePurchase } from '../hooks/usePurchase';
import { purchasePlan } from '../services/purchaseFlows';
import { STORE_LINKS } from '../services/storeLinks';
import { PurchaseBar } from './PurchaseBar';

function getChangeType(currentPlan: Plan, plan: PaidPlan) {
  if (currentPlan === 'free') return 'subscribe';
  return comparePlans(plan, currentPlan) > 0 ? 'upgrade' : 'downgrade';
}

function PaidPlanBar({ currentPlan, plan }: { currentPlan: Plan; plan: PaidPlan }) {
  const { t } = useTranslation('billing');
  const { getPrice } = usePrices();
  const changeType = getChangeType(currentPlan, plan);
  const planName = t(`plans.${plan}.name`);
  const successMessage = t(changeType === 'downgrade' ? 'planScheduled' : 'planStarted', { plan: planName });
  const purchase = usePurchase(
    { code: plan, vehicleId: null },
    (context) => purchasePlan(context, plan),
    () => showToast({ tone: 'success', message: successMessage }),
  );

  return (
    <PurchaseBar
      purchase={purchase}
      label={t(`changes.${changeType}.action`, { plan: planName })}
      terms={t(`changes.${changeType}.terms`, { price: getPrice(plan) })}
    />
  );
}

/** The action that moves the account to `plan`. Draws nothing when it is on that plan, or already due to be. */
export function PlanChangeBar({ subscription, plan }: { subscription: Subscription; plan: Plan }) {
  const { t } = useTranslation('billing');
  const { openUrl } = useLinks();
  const { plan: currentPlan, renewalPlan, store } = subscription;

  if (plan === currentPlan || plan === renewalPlan) return null;
  if (plan !== 'free') return <PaidPlanBar key={plan} currentPlan={currentPlan} plan={plan} />;
  if (renewalPlan === null || store === null) return null;
  return (
    <ActionBar>
      <Button
        variant="secondary"
        label={t('cancelInStore', { store: t(`stores.${store}`) })}
        onPress={() => openUrl(STORE_LINKS[store].subscriptions)}
      />
    </ActionBar>
  );
}
