import type { PurchaseCode } from '@tickover/contracts/billing';
import { useTranslation } from 'react-i18next';

import { HStack, Text } from '../../../components/ui';
import { usePrices } from '../../billing/hooks/usePrices';

/** For use inside a HeroCard. */
export function OneOffPrice({ code }: { code: PurchaseCode }) {
  const { t } = useTranslation('checks');
  const { getPrice } = usePrices();
  return (
    <HStack gap="xs" align="baseline">
      <Text variant="title" color="onGradient">
        {getPrice(code)}
      </Text>
      <Text variant="caption" color="onGradientSecondary">
        {t('oneOff')}
      </Text>
    </HStack>
  );
}
