import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, SegmentedControl, TabHeader } from '../../../components/ui';
import { SearchLocationButton } from '../../postcodes/components/SearchLocationButton';
import { useSelectedVehicle } from '../../vehicles/hooks/useVehicles';
import { ProviderSearch } from '../components/ProviderSearch';
import {
  getDefaultFilters,
  SEARCH_KINDS,
  type ProviderFilters,
  type SearchKind,
} from '../services/providerFilters';

export function ServicesScreen() {
  const { t } = useTranslation('providers');
  const navigation = useNavigation();
  const vehicle = useSelectedVehicle();
  const [kind, setKind] = useState<SearchKind>('garage');
  // Keyed by vehicle too, so that selecting a diesel car never shows the prices chosen for a petrol one.
  const [chosenFilters, setChosenFilters] = useState<Record<string, ProviderFilters>>({});
  const filtersKey = [kind, vehicle?.id].join();
  const filters = chosenFilters[filtersKey] ?? getDefaultFilters(kind, vehicle);

  return (
    <Screen>
      <TabHeader title={t('title')} trailing={<SearchLocationButton />}>
        <SegmentedControl
          variant="header"
          accessibilityLabel={t('kindLabel')}
          options={SEARCH_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      </TabHeader>
      <ProviderSearch
        filters={filters}
        onChangeFilters={(newFilters) => setChosenFilters({ ...chosenFilters, [filtersKey]: newFilters })}
        onOpenProvider={(providerId) =>
          navigation.navigate('ProviderDetail', { providerId, serviceType: filters.serviceType })
        }
      />
    </Screen>
  );
}
