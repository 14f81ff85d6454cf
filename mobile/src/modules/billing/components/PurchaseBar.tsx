import { ActionBar, Text } from '../../../components/ui';
import type { Purchase } from '../hooks/usePurchase';
import { PurchaseButton } from './PurchaseButton';

interface PurchaseBarProps {
  purchase: Purchase;
  label: string;
  terms: string;
}

export function PurchaseBar({ purchase, label, terms }: PurchaseBarProps) {
  return (
    <ActionBar>
      <PurchaseButton purchase={purchase} label={label} />
      <Text variant="caption" color="textSecondary" align="center">
        {terms}
      </Text>
    </ActionBar>
  );
}
