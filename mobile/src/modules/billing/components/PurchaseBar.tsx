import { ActionBar, Button, Notice, Text } from '../../../components/ui';
import type { Purchase } from '../hooks/usePurchase';

interface PurchaseBarProps {
  purchase: Purchase;
  label: string;
  terms: string;
}

export function PurchaseBar({ purchase, label, terms }: PurchaseBarProps) {
  return (
    <ActionBar>
      {purchase.notice && <Notice {...purchase.notice} />}
      <Button
        label={label}
        isLoading={purchase.isPending}
        isDisabled={purchase.isAwaitingApproval}
        onPress={purchase.startPurchase}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {terms}
      </Text>
    </ActionBar>
  );
}
