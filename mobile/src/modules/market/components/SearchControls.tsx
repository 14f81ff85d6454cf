import { useNavigation } from '@react-navigation/native';
import { formatInteger } from '@tickover/contracts/common';
import { LISTING_SORTS, type ListingFilters, type ListingSort } from '@tickover/contracts/market';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipStrip, HStack, OptionSheet, Text } from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useListingCriteria } from '../hooks/useListingCriteria';
import { useListingCount } from '../hooks/useListings';
import { listActiveFilters, setFilter } from '../services/listingFilters';

interface SearchControlsProps {
  text: string;
  filters: ListingFilters;
  sort: ListingSort;
  onChangeFilters: (filters: ListingFilters) => void;
  onChangeSort: (sort: ListingSort) => void;
}

/** The filter button, result count and sort button, above a removable chip for each active filter. */
export function SearchControls({ text, filters, sort, onChangeFilters, onChangeSort }: SearchControlsProps) {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const colors = useColors();
  const isCompact = useIsCompactLayout();
  const [isSortSheetVisible, setIsSortSheetVisible] = useState(false);
  const criteria = useListingCriteria(text, filters);
  const count = useListingCount(criteria);

  const activeFilters = listActiveFilters(filters);
  const availableSorts = LISTING_SORTS.filter((name) => name !== 'nearest' || criteria.lat !== undefined);

  return (
    <View style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.divider }]}>
      <HStack gap="xs" justify="space-between" canWrap>
        <Chip
          icon="options-outline"
          label={t('browse.filters')}
          isSelected={activeFilters.length > 0}
          onPress={() => navigation.navigate('ListingFilters', { text, filters })}
        />
        <Text accessibilityLiveRegion="polite" variant="label" color="textSecondary">
          {count === undefined ? '' : t('browse.resultCount', { count, total: formatInteger(count) })}
        </Text>
        <Chip
          label={isCompact ? t('browse.shortSort') : t(`sorts.${sort}`)}
          accessibilityLabel={t('browse.sortLabel', { sort: t(`sorts.${sort}`) })}
          trailingIcon="chevron-down"
          onPress={() => setIsSortSheetVisible(true)}
        />
      </HStack>
      {activeFilters.length > 0 && (
        <ChipStrip>
          {activeFilters.map(({ name, label }) => (
            <Chip
              key={name}
              label={label}
              accessibilityLabel={t('browse.removeFilter', { filter: label })}
              trailingIcon="close"
              onPress={() => onChangeFilters(setFilter(filters, name, undefined))}
            />
          ))}
        </ChipStrip>
      )}
      <OptionSheet
        isVisible={isSortSheetVisible}
        title={t('browse.sort')}
        options={availableSorts.map((value) => ({ value, label: t(`sorts.${value}`) }))}
        value={sort}
        onChange={onChangeSort}
        onClose={() => setIsSortSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs, borderBottomWidth: 1 },
});
