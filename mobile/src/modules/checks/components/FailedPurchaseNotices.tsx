import {
  canRetryPurchase,
  CHECK_NAMES,
  isRefundUnderway,
  isUnusedPayment,
  type CheckPurchase,
} from '@tickover/contracts/checks';
import { useTranslation } from 'react-i18next';

import { Button, Card, HStack, IconTile, Text, VStack } from '../../../components/ui';
import { useLinks } from '../../../hooks/useLinks';
import { STORE_LINKS } from '../../billing/services/storeLinks';
import { useRetryPurchase } from '../hooks/useVehicleChecks';

function getMessageKey(purchase: CheckPurchase) {
  if (purchase.state !== 'failed') return 'retryMessage';
  return isRefundUnderway(purchase) ? 'googleMessage' : 'appleMessage';
}

/** The whole purchase when nothing of it arrived, otherwise the Passport's failed checks. */
function listFailedNames(purchase: CheckPurchase): string[] {
  if (purchase.state === 'failed') return [CHECK_NAMES[purchase.code]];
  return purchase.fetches.filter(({ state }) => state === 'failed').map(({ code }) => CHECK_NAMES[code]);
}

function FailedPurchaseNotice({ purchase }: { purchase: CheckPurchase }) {
  const { t } = useTranslation('checks', { keyPrefix: 'failed' });
  const { openUrl } = useLinks();
  const retryPurchase = useRetryPurchase(purchase.id);
  const titleKey = isUnusedPayment(purchase) ? 'unusedTitle' : 'title';
  const messageKey = getMessageKey(purchase);

  return (
    <Card>
      <HStack gap="md" align="flex-start">
        <IconTile name="alert-circle-outline" tone="warning" />
        <VStack flex={1} gap="xs">
          <Text role="heading" variant="value">
            {t(titleKey, { names: listFailedNames(purchase).join(', ') })}
          </Text>
          <Text color="textSecondary">{t(messageKey)}</Text>
        </VStack>
      </HStack>
      {canRetryPurchase(purchase) && (
        <Button
          size="small"
          label={t('retry')}
          isLoading={retryPurchase.isPending}
          onPress={() => retryPurchase.mutate()}
        />
      )}
      {messageKey === 'appleMessage' && (
        <Button
          variant="secondary"
          size="small"
          label={t('requestRefund')}
          onPress={() => openUrl(STORE_LINKS.appStore.refunds)}
        />
      )}
    </Card>
  );
}

/** Offers the free retry, or explains the refund, for each purchase that has a failed check. */
export function FailedPurchaseNotices({ purchases }: { purchases: CheckPurchase[] }) {
  return purchases
    .filter((purchase) => canRetryPurchase(purchase) || isRefundUnderway(purchase))
    .map((purchase) => <FailedPurchaseNotice key={purchase.id} purchase={purchase} />);
}
