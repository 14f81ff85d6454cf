import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { MAX_SEARCH_TEXT_LENGTH, type ListingFilters, type ListingSort } from '@tickover/contracts/market';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  HStack,
  IconButton,
  MessageState,
  Screen,
  SearchField,
  TabHeader,
  VehicleDrawing,
} from '../../../components/ui';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { SearchControls } from '../components/SearchControls';
import { SearchResults } from '../components/SearchResults';
import { useListingCriteria } from '../hooks/useListingCriteria';
import { listActiveFilters } from '../services/listingFilters';

export function MarketScreen({ route }: StaticScreenProps<{ filters: ListingFilters } | undefined>) {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const [typedText, setTypedText] = useState('');
  const [sort, setSort] = useState<ListingSort>('latest');
  const text = useDebouncedValue(typedText.trim());
  const filters = route.params?.filters ?? {};
  const criteria = useListingCriteria(text, filters);

  const isNarrowed = text !== '' || listActiveFilters(filters).length > 0;
  const openVehicleChoice = () => navigation.navigate('SellVehicle');

  function setFilters(nextFilters: ListingFilters) {
    navigation.dispatch(CommonActions.setParams({ filters: nextFilters }));
  }

  function clearSearch() {
    setTypedText('');
    setFilters({});
  }

  return (
    <Screen>
      <TabHeader
        title={t('browse.title')}
        trailing={
          <HStack gap="sm">
            <IconButton
              icon="heart-outline"
              variant="header"
              accessibilityLabel={t('saved.title')}
              onPress={() => navigation.navigate('SavedListings')}
            />
            {isCompact ? (
              <IconButton
                icon="add"
                variant="headerMain"
                accessibilityLabel={t('browse.sell')}
                onPress={openVehicleChoice}
              />
            ) : (
              <Button label={t('browse.sell')} variant="inverse" size="small" onPress={openVehicleChoice} />
            )}
          </HStack>
        }
      >
        <SearchField
          label={t('browse.search')}
          clearLabel={t('browse.clearSearch')}
          value={typedText}
          onChangeText={setTypedText}
          maxLength={MAX_SEARCH_TEXT_LENGTH}
        />
      </TabHeader>
      <SearchControls
        text={text}
        filters={filters}
        sort={sort}
        onChangeFilters={setFilters}
        onChangeSort={setSort}
      />
      <SearchResults
        criteria={criteria}
        sort={sort}
        emptyState={
          isNarrowed ? (
            <MessageState
              icon="search-outline"
              title={t('browse.noMatchTitle')}
              message={t('browse.noMatchMessage')}
              action={{ label: t('browse.showAll'), onPress: clearSearch }}
            />
          ) : (
            <MessageState
              picture={<VehicleDrawing vehicle={{ bodyStyle: 'suv', colour: 'orange' }} width={280} />}
              title={t('browse.emptyTitle')}
              message={t('browse.emptyMessage')}
              action={{ label: t('browse.emptyAction'), onPress: openVehicleChoice }}
            />
          )
        }
      />
    </Screen>
  );
}
