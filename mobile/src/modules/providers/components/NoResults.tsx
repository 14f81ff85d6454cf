import { formatMiles } from '@tickover/contracts/common';
import { useTranslation } from 'react-i18next';

import { Button, IconTile, Text, VStack } from '../../../components/ui';
import { PROVIDER_ICONS } from '../services/describeResults';
import { widenFilters } from '../services/providerFilters';
import type { FilterBarProps } from './FilterBar';

/** Smaller than a MessageState, so that its action fits under the map. */
export function NoResults({ filters, onChangeFilters }: FilterBarProps) {
  const { t } = useTranslation('providers', { keyPrefix: 'empty' });
  const widerFilters = widenFilters(filters);
  return (
    <VStack gap="sm" align="center">
      <IconTile name={PROVIDER_ICONS[filters.kind]} size={52} isRound />
      <Text role="heading" variant="cardTitle" align="center">
        {t(filters.kind)}
      </Text>
      <Text color="textSecondary" align="center">
        {t('message', { radius: formatMiles(filters.radiusMiles) })}
      </Text>
      {widerFilters && (
        <Button
          variant="secondary"
          size="small"
          label={t('widen')}
          onPress={() => onChangeFilters(widerFilters)}
        />
      )}
    </VStack>
  );
}
