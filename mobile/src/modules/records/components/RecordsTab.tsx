import { useQueryClient } from '@tanstack/react-query';
import type { RecordCategory } from '@tickover/contracts/records';
import type { Vehicle } from '@tickover/contracts/vehicles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';

import {
  ActionBar,
  Button,
  CardSegment,
  HStack,
  MessageState,
  OfflineNotice,
  QueryState,
  SectionLabel,
  VirtualList,
  VStack,
} from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { loadNextPage } from '../../../services/http/loadNextPage';
import { useEconomyByRecordId } from '../../fuel/hooks/useFuelEconomy';
import { RejectedUploadsNotice } from '../../uploads/components/RejectedUploadsNotice';
import { useVehicleDetail } from '../../vehicles/hooks/useVehicles';
import { useAddActions } from '../hooks/useAddActions';
import { useRecordOverview } from '../hooks/useRecordOverview';
import { useRecords } from '../hooks/useRecords';
import { buildTimeline, isMotTest, type TimelineItem } from '../services/buildTimeline';
import { invalidateRecords } from '../services/recordCache';
import { OlderRecordsState } from './OlderRecordsState';
import { RecordsSummary } from './RecordsSummary';
import { TimelineFilters } from './TimelineFilters';
import { MotResultRow, RecordRow } from './TimelineRows';

function AddButtons({ vehicle }: { vehicle: Vehicle }) {
  const { addRecord, addFuelEntry } = useAddActions(vehicle);
  const compactProps = useIsCompactLayout() ? ({ icon: undefined, size: 'small' } as const) : {};
  return (
    <ActionBar followsKeyboard={false}>
      <HStack gap="md">
        <VStack flex={1}>
          <Button variant="secondary" {...addRecord} {...compactProps} />
        </VStack>
        <VStack flex={1}>
          <Button {...addFuelEntry} {...compactProps} />
        </VStack>
      </HStack>
    </ActionBar>
  );
}

export function RecordsTab({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation('records', { keyPrefix: 'timeline' });
  const queryClient = useQueryClient();
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<RecordCategory>();
  const filter = { category, search: searchText.trim() || undefined };

  const { query, records, hasLoaded, oldestLoadedDate } = useRecords(vehicle.id, filter);
  const { data: detail } = useVehicleDetail(vehicle.id);
  const { data: overview } = useRecordOverview(vehicle.id);
  const economyByRecordId = useEconomyByRecordId(vehicle.id);
  const refreshProps = usePullToRefresh(() => invalidateRecords(queryClient, vehicle.id));

  const motTests = hasLoaded && detail ? detail.motTests : [];
  const items = buildTimeline({ records, motTests, filter, oldestLoadedDate });
  const recordIdsWithReceipts = new Set(overview?.receipts.map(({ recordId }) => recordId));
  const isFiltered = category !== undefined || searchText !== '';

  function clearFilter() {
    setSearchText('');
    setCategory(undefined);
  }

  function loadOlderRecords() {
    if (!query.isError) loadNextPage(query);
  }

  function renderItem({ item }: { item: TimelineItem }) {
    if (item.type === 'month') {
      return (
        <View style={styles.month}>
          <SectionLabel>{item.title}</SectionLabel>
        </View>
      );
    }

    const { entry, isFirst, isLast } = item;
    return (
      <CardSegment isFirst={isFirst} isLast={isLast}>
        {isMotTest(entry) ? (
          <MotResultRow motTest={entry} />
        ) : (
          <RecordRow
            record={entry}
            economy={economyByRecordId.get(entry.id)}
            hasReceipt={recordIdsWithReceipts.has(entry.id)}
          />
        )}
      </CardSegment>
    );
  }

  function renderFooter() {
    if (!hasLoaded) return <QueryState query={query} />;
    if (oldestLoadedDate !== undefined) return <OlderRecordsState query={query} />;
    if (items.length > 0 || !isFiltered) return null;
    return (
      <MessageState
        icon="search-outline"
        title={t('noMatchTitle')}
        message={t('noMatchMessage')}
        action={{ label: t('clearFilter'), onPress: clearFilter }}
      />
    );
  }

  return (
    <>
      <VirtualList
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        ListHeaderComponent={
          <VStack gap="md">
            <TimelineFilters
              vehicle={vehicle}
              searchText={searchText}
              category={category}
              onSearchTextChange={setSearchText}
              onCategoryChange={setCategory}
            />
            {hasLoaded && <OfflineNotice error={query.error} />}
            <RejectedUploadsNotice />
            {hasLoaded && !isFiltered && <RecordsSummary vehicle={vehicle} isEmpty={records.length === 0} />}
          </VStack>
        }
        ListFooterComponent={<View style={styles.footer}>{renderFooter()}</View>}
        onEndReached={loadOlderRecords}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<RefreshControl {...refreshProps} />}
        contentContainerStyle={styles.list}
      />
      <AddButtons vehicle={vehicle} />
    </>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg },
  month: { paddingVertical: spacing.md },
  footer: { paddingTop: spacing.md },
});
