import type { StaticScreenProps } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { CheckCode } from '@tickover/contracts/billing';
import {
  CHECK_NAMES,
  findCurrentFetch,
  findOwnedCheck,
  type VehicleChecks,
} from '@tickover/contracts/checks';
import type { Vehicle } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import { Header, Notice, OfflineNotice, QueryState, Screen, ScrollContent } from '../../../components/ui';
import { PurchaseBar } from '../../billing/components/PurchaseBar';
import { PurchaseButton } from '../../billing/components/PurchaseButton';
import { usePrices } from '../../billing/hooks/usePrices';
import { MissingVehicleScreen } from '../../vehicles/components/MissingVehicleScreen';
import { useVehicle } from '../../vehicles/hooks/useVehicles';
import { CheckOffer } from '../components/CheckOffer';
import { FailedPurchaseNotices } from '../components/FailedPurchaseNotices';
import { CheckResultView } from '../components/results/CheckResultView';
import { useCheckPurchase } from '../hooks/useCheckPurchase';
import { useStoreChecks } from '../hooks/useVehicleChecks';
import { canBuyCheck, getCheckProgress, isBeingFetched } from '../services/checkProgress';

interface CheckContentProps {
  vehicle: Vehicle;
  code: CheckCode;
  vehicleChecks: VehicleChecks;
  checksQuery: UseQueryResult;
}

function CheckContent({ vehicle, code, vehicleChecks, checksQuery }: CheckContentProps) {
  const { t } = useTranslation('checks');
  const price = usePrices().getPrice(code);
  const check = findOwnedCheck(vehicleChecks.checks, code);
  const purchase = useCheckPurchase(vehicle, { code, isRefresh: check !== undefined });
  const currentFetch = findCurrentFetch(vehicleChecks.purchases, code);
  const progress = getCheckProgress(vehicleChecks.purchases, code);

  return (
    <>
      <ScrollContent onRefresh={checksQuery.refetch}>
        {check && <OfflineNotice error={checksQuery.error} />}
        {currentFetch?.state === 'failed' && <FailedPurchaseNotices purchases={[currentFetch.purchase]} />}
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
          <PurchaseButton
            purchase={purchase}
            variant="secondary"
            icon="refresh"
            label={t('refresh', { price })}
          />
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
  const { checksQuery, vehicleChecks } = useStoreChecks(vehicleId);
  if (!vehicle) return <MissingVehicleScreen />;

  return (
    <Screen>
      <Header title={CHECK_NAMES[code]} />
      {vehicleChecks ? (
        <CheckContent
          // A new purchase scrolls back to the top and clears the last attempt's notice.
          key={findCurrentFetch(vehicleChecks.purchases, code)?.purchase.id}
          vehicle={vehicle}
          code={code}
          vehicleChecks={vehicleChecks}
          checksQuery={checksQuery}
        />
      ) : (
        <ScrollContent>
          <QueryState query={checksQuery} layout="cards" />
        </ScrollContent>
      )}
    </Screen>
  );
}
