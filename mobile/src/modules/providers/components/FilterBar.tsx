import { formatMiles } from '@tickover/contracts/common';
import {
  CONNECTOR_TYPES,
  FUEL_GRADES,
  PROVIDER_SORTS,
  SERVICE_TYPE_LABELS,
  SERVICE_TYPES,
} from '@tickover/contracts/providers';
import { useTranslation } from 'react-i18next';

import { Chip, ChipStrip } from '../../../components/ui';
import { RADIUS_OPTIONS_MILES, type ProviderFilters } from '../services/providerFilters';
import { FilterChip } from './FilterChip';

const MIN_POWER_OPTIONS_KW = [7, 22, 50, 150];

export interface FilterBarProps {
  filters: ProviderFilters;
  onChangeFilters: (filters: ProviderFilters) => void;
}

function GarageFilters({ filters, onChangeFilters }: FilterBarProps) {
  const { t } = useTranslation('providers', { keyPrefix: 'filters' });
  return (
    <ChipStrip>
      <FilterChip
        title={t('service')}
        values={[undefined, ...SERVICE_TYPES]}
        value={filters.serviceType}
        getLabel={(type) => (type ? SERVICE_TYPE_LABELS[type] : t('anyService'))}
        isSelected={filters.serviceType !== undefined}
        onChange={(serviceType) => onChangeFilters({ ...filters, serviceType })}
      />
      <Chip
        role="checkbox"
        icon="calendar-outline"
        label={t('bookable')}
        isSelected={filters.isBookable}
        onPress={() => onChangeFilters({ ...filters, isBookable: filters.isBookable ? undefined : true })}
      />
    </ChipStrip>
  );
}

function FuelFilters({ filters, onChangeFilters }: FilterBarProps) {
  const { t } = useTranslation('providers');
  return (
    <ChipStrip>
      <FilterChip
        title={t('filters.fuel')}
        values={FUEL_GRADES}
        value={filters.fuelGrade ?? 'e10'}
        getLabel={(grade) => t(`fuelGrades.${grade}`)}
        isSelected
        onChange={(fuelGrade) => onChangeFilters({ ...filters, fuelGrade })}
      />
      <FilterChip
        title={t('filters.sort')}
        values={PROVIDER_SORTS}
        value={filters.sort ?? 'nearest'}
        getLabel={(sort) => t(`filters.sorts.${sort}`)}
        onChange={(sort) => onChangeFilters({ ...filters, sort })}
      />
      <FilterChip
        title={t('filters.radius')}
        values={RADIUS_OPTIONS_MILES}
        value={filters.radiusMiles}
        getLabel={formatMiles}
        onChange={(radiusMiles) => onChangeFilters({ ...filters, radiusMiles })}
      />
    </ChipStrip>
  );
}

function ChargingFilters({ filters, onChangeFilters }: FilterBarProps) {
  const { t } = useTranslation('providers');
  return (
    <ChipStrip>
      <FilterChip
        title={t('filters.connector')}
        values={[undefined, ...CONNECTOR_TYPES]}
        value={filters.connectorType}
        getLabel={(type) => t(type ? `connectorTypes.${type}` : 'filters.anyConnector')}
        isSelected={filters.connectorType !== undefined}
        onChange={(connectorType) => onChangeFilters({ ...filters, connectorType })}
      />
      <FilterChip
        title={t('filters.power')}
        values={[undefined, ...MIN_POWER_OPTIONS_KW]}
        value={filters.minPowerKw}
        getLabel={(powerKw) => (powerKw ? t('filters.minPower', { powerKw }) : t('filters.anyPower'))}
        isSelected={filters.minPowerKw !== undefined}
        onChange={(minPowerKw) => onChangeFilters({ ...filters, minPowerKw })}
      />
    </ChipStrip>
  );
}

const FILTERS_BY_KIND = { garage: GarageFilters, fuel: FuelFilters, charging: ChargingFilters };

export function FilterBar(props: FilterBarProps) {
  const Filters = FILTERS_BY_KIND[props.filters.kind];
  return <Filters {...props} />;
}
