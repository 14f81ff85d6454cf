import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';

import {
  LoadingState,
  OfflineNotice,
  QueryState,
  ScrollContent,
  useContentPadding,
  VirtualList,
  VStack,
} from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { useNow } from '../../../hooks/useNow';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import type { MapPin } from '../../../services/device/mapView';
import type { SearchLocation } from '../../postcodes/searchLocationStore';
import { useNearbyProviders } from '../hooks/useProviders';
import { describeResults, PROVIDER_ICONS, type ProviderResult } from '../services/describeResults';
import { FilterBar, type FilterBarProps } from './FilterBar';
import { MapLayout } from './MapLayout';
import { NoResults } from './NoResults';
import { ProviderRow } from './ProviderRow';

function toPin({ provider, price }: ProviderResult): MapPin {
  // A pin has no room to say that its price is old.
  const label = price?.status === 'stale' ? undefined : price?.amount;
  return {
    id: provider.id,
    lat: provider.lat,
    lng: provider.lng,
    label,
    icon: label ? undefined : PROVIDER_ICONS[provider.kind],
    accessibilityLabel: [label, provider.name].filter(Boolean).join(', '),
    isHighlighted: price?.status === 'cheapest',
  };
}

export interface ProviderResultsProps extends FilterBarProps {
  location: SearchLocation;
  onOpenProvider: (providerId: string) => void;
}

export function ProviderResults({ location, onOpenProvider, ...filterProps }: ProviderResultsProps) {
  const { filters } = filterProps;
  const now = useNow();
  const query = useNearbyProviders(location, filters);
  const refreshProps = usePullToRefresh(query.refetch);
  const { paddingBottom } = useContentPadding();
  const listRef = useRef<FlashListRef<ProviderResult>>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const isOriginApproximate = location.postcode?.isApproximate ?? false;
  const results = describeResults(query.data ?? [], { filters, isOriginApproximate, now });

  function selectPin(providerId: string) {
    if (providerId === selectedId) return onOpenProvider(providerId);

    setSelectedId(providerId);
    const index = results.findIndex(({ provider }) => provider.id === providerId);
    void listRef.current?.scrollToIndex({ index, animated: true });
  }

  if (!query.data && !query.isFetching) {
    return (
      <ScrollContent>
        <FilterBar {...filterProps} />
        <QueryState query={query} />
      </ScrollContent>
    );
  }

  return (
    <MapLayout centre={location} pins={results.map(toPin)} selectedPinId={selectedId} onPinPress={selectPin}>
      <VStack gap="sm" style={styles.toolbar}>
        <FilterBar {...filterProps} />
        <OfflineNotice error={query.error} />
      </VStack>
      {results.length === 0 ? (
        <ScrollContent>{query.data ? <NoResults {...filterProps} /> : <LoadingState />}</ScrollContent>
      ) : (
        <VirtualList
          // A different search starts at the top.
          key={JSON.stringify([filters, location.postcode])}
          ref={listRef}
          data={results}
          keyExtractor={({ provider }) => provider.id}
          renderItem={({ item }) => (
            <ProviderRow
              result={item}
              isSelected={item.provider.id === selectedId}
              onPress={onOpenProvider}
            />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={<RefreshControl {...refreshProps} />}
          contentContainerStyle={{ paddingBottom }}
        />
      )}
    </MapLayout>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
