import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '../../../components/ui';
import type { Purchase } from '../hooks/usePurchase';

interface PurchaseButtonProps extends Pick<ComponentProps<typeof Button>, 'label' | 'variant' | 'icon'> {
  purchase: Purchase;
}

/** Starts `purchase`, below the notice of its last attempt. */
export function PurchaseButton({ purchase, label, ...buttonProps }: PurchaseButtonProps) {
  const { t } = useTranslation('billing');
  return (
    <>
      {purchase.notice && <Notice {...purchase.notice} />}
      <Button
        {...buttonProps}
        label={purchase.isUndelivered ? t('purchase.finish') : label}
        isLoading={purchase.isPending}
        isDisabled={purchase.isAwaitingApproval}
        onPress={purchase.startPurchase}
      />
    </>
  );
}
