import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { formatInteger, formatMiles, formatWholePounds } from '@tickover/contracts/common';
import { GEARBOXES, SELLER_TYPES, type ListingFilters } from '@tickover/contracts/market';
import { BODY_STYLES, FUEL_TYPES } from '@tickover/contracts/vehicles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  Card,
  FieldRow,
  Header,
  HStack,
  OfflineNotice,
  Screen,
  ScrollContent,
  VStack,
} from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { DistanceFilterCard } from '../components/DistanceFilterCard';
import { FilterChips, FilterSelect } from '../components/FilterFields';
import { useListingCriteria } from '../hooks/useListingCriteria';
import { useListedMakes, useListingCount } from '../hooks/useListings';
import { listActiveFilters } from '../services/listingFilters';

const PRICES_GBP_PENCE = [1, 2, 3, 4, 5, 6, 8, 10, 12.5, 15, 17.5, 20, 25, 30, 40, 50, 75].map(
  (thousands) => thousands * 1_000_00,
);
const MILEAGES = [5, 10, 20, 30, 40, 50, 60, 80, 100, 125, 150].map((thousands) => thousands * 1_000);
const YEAR_COUNT = 30;

export function ListingFiltersScreen({
  route,
}: StaticScreenProps<{ text: string; filters: ListingFilters }>) {
  const { t } = useTranslation('market', { keyPrefix: 'filters' });
  const navigation = useNavigation();
  const currentYear = useNow().getFullYear();
  const [filters, setFilters] = useState(route.params.filters);
  const count = useListingCount(useListingCriteria(route.params.text, filters));
  const { data: makes = [] } = useListedMakes();

  const models = makes.find(({ name }) => name === filters.make)?.models ?? [];
  const years = Array.from({ length: YEAR_COUNT }, (_, index) => currentYear - index);
  const binding = { filters, onChange: setFilters };

  return (
    <Screen>
      <Header title={t('title')} />
      <ScrollContent>
        <OfflineNotice message={t('offline')} />
        <Card>
          <FieldRow>
            <FilterSelect {...binding} name="make" values={makes.map(({ name }) => name)} />
            <FilterSelect {...binding} name="model" values={models} />
          </FieldRow>
          <FieldRow>
            <FilterSelect
              {...binding}
              name="minPriceGbpPence"
              values={PRICES_GBP_PENCE}
              formatValue={formatWholePounds}
            />
            <FilterSelect
              {...binding}
              name="maxPriceGbpPence"
              values={PRICES_GBP_PENCE}
              formatValue={formatWholePounds}
            />
          </FieldRow>
          <FieldRow>
            <FilterSelect {...binding} name="minYear" values={years} />
            <FilterSelect {...binding} name="maxYear" values={years} />
          </FieldRow>
          <FilterSelect {...binding} name="maxMileage" values={MILEAGES} formatValue={formatMiles} />
        </Card>
        <DistanceFilterCard {...binding} />
        <Card>
          <FilterChips {...binding} name="fuelType" values={FUEL_TYPES} />
          <FilterChips {...binding} name="gearbox" values={GEARBOXES} />
          <FilterChips {...binding} name="bodyStyle" values={BODY_STYLES} />
          <FilterChips {...binding} name="sellerType" values={SELLER_TYPES} />
        </Card>
      </ScrollContent>
      <ActionBar>
        <HStack gap="sm">
          {listActiveFilters(filters).length > 0 && (
            <Button label={t('reset')} variant="text" onPress={() => setFilters({})} />
          )}
          <VStack flex={1}>
            <Button
              label={
                count === undefined ? t('showUncounted') : t('show', { count, total: formatInteger(count) })
              }
              isDisabled={count === 0}
              onPress={() =>
                navigation.navigate('MainTabs', { screen: 'Market', params: { filters } }, { pop: true })
              }
            />
          </VStack>
        </HStack>
      </ActionBar>
    </Screen>
  );
}
