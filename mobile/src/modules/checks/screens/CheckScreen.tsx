import type { StaticScreenProps } from '@react-navigation/native';
import type { CheckCode } from '@tickover/contracts/billing';
import { CHECK_NAMES, findLatestFetch, findOwnedCheck } from '@tickover/contracts/checks';
import type { Vehicle } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Header,
  Notice,
  OfflineNotice,
  QueryState,
  Screen,
  ScrollContent,
} from '../../../components/ui';
import { PurchaseBar } from '../../billing/components/PurchaseBar';
import { usePrices } from '../../billing/hooks/usePrices';
import { MissingVehicleScreen } from '../../vehicles/components/MissingVehicleScreen';
import { useVehicle } from '../../vehicles/hooks/useVehicles';
import { CheckOffer } from '../components/CheckOffer';
import { FailedPurchaseNotices } from '../components/FailedPurchaseNotice';
import { CheckResultView } from '../components/results/CheckResultView';
import { useCheckPurchase } from '../hooks/useCheckPurchase';
import { useStoreChecks } from '../hooks/useVehicleChecks';
import { canBuyCheck, getCheckProgress, isBeingFetched } from '../services/checkProgress';

function CheckContent({ vehicle, code }: { vehicle: Vehicle; code: CheckCode }) {
  const { t } = useTranslation('checks');
  const { checksQuery, vehicleChecks } = useStoreChecks(vehicle.id);
  const purchase = useCheckPurchase(vehicle, code);
  const price = usePrices().getPrice(code);

  if (!vehicleChecks) {
    return (
      <ScrollContent>
        <QueryState query={checksQuery} layout="cards" />
      </ScrollContent>
    );
  }

  const check = findOwnedCheck(vehicleChecks.checks, code);
  const latestFetch = findLatestFetch(vehicleChecks.purchases, code);
  const progress = getCheckProgress(vehicleChecks.purchases, code);

  return (
    <>
      {/* The key scrolls back to the top, where a new purchase's progress is shown. */}
      <ScrollContent key={latestFetch?.purchase.id} onRefresh={checksQuery.refetch}>
        <OfflineNotice error={checksQuery.error} />
        {latestFetch?.state === 'failed' && <FailedPurchaseNotices purchases={[latestFetch.purchase]} />}
        {progress === 'refunded' && (
          <Notice tone="info" icon="receipt-outline" message={t('refunded.message')} />
        )}
        {check && isBeingFetched(progress) && (
          <Notice tone="info" icon="sync-outline" message={t('fetching.refreshing')} />
        )}

        {check ? (
          <CheckResultView vehicle={vehicle} check={check} />
        ) : (
          <CheckOffer vehicle={vehicle} code={code} progress={progress} />
        )}

        {check && canBuyCheck(progress) && (
          <>
            {purchase.notice && <Notice {...purchase.notice} />}
            <Button
              variant="secondary"
              icon="refresh"
              label={t('refresh', { price })}
              isLoading={purchase.isPending}
              onPress={purchase.startPurchase}
            />
          </>
        )}
      </ScrollContent>
      {!check && canBuyCheck(progress) && (
        <PurchaseBar purchase={purchase} label={t('buy', { price })} terms={t('buyTerms')} />
      )}
    </>
  );
}

/** One check of one vehicle: its offer, its progress after the payment, and then its result. */
export function CheckScreen({ route }: StaticScreenProps<{ vehicleId: string; code: CheckCode }>) {
  const { vehicleId, code } = route.params;
  const vehicle = useVehicle(vehicleId);
  if (!vehicle) return <MissingVehicleScreen />;

  return (
    <Screen>
      <Header title={CHECK_NAMES[code]} />
      <CheckContent vehicle={vehicle} code={code} />
    </Screen>
  );
}
