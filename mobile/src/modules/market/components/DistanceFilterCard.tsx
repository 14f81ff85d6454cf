import type { ListingFilters } from '@tickover/contracts/market';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, HStack, Text } from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { SearchLocationButton } from '../../postcodes/components/SearchLocationButton';
import { useSearchLocation } from '../../postcodes/hooks/useSearchLocation';
import { formatFilter } from '../services/listingFilters';
import { FilterSelect } from './FilterFields';

const DISTANCES_MILES = [5, 10, 25, 50, 100, 200];

export function DistanceFilterCard(binding: {
  filters: ListingFilters;
  onChange: (filters: ListingFilters) => void;
}) {
  const { t } = useTranslation('market', { keyPrefix: 'filters' });
  const { location } = useSearchLocation();
  return (
    <Card style={styles.card}>
      <HStack gap="sm" justify="space-between">
        <Text variant="label">{t('origin')}</Text>
        <SearchLocationButton color="primary" />
      </HStack>
      {location ? (
        <FilterSelect
          {...binding}
          name="maxDistanceMiles"
          values={DISTANCES_MILES}
          formatValue={(distance) => formatFilter('maxDistanceMiles', distance)}
        />
      ) : (
        <Text color="textSecondary">{t('originHint')}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingTop: spacing.xs } });
