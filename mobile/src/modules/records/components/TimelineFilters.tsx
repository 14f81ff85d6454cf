import { useNavigation } from '@react-navigation/native';
import { listFuelCategories } from '@tickover/contracts/fuel';
import {
  CATEGORY_LABELS,
  EXPENSE_CATEGORIES,
  MAX_SEARCH_LENGTH,
  type RecordCategory,
} from '@tickover/contracts/records';
import type { Vehicle } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import { Chip, ChipStrip, HStack, IconButton, SearchField, VStack } from '../../../components/ui';

interface TimelineFiltersProps {
  vehicle: Vehicle;
  searchText: string;
  category: RecordCategory | undefined;
  onSearchTextChange: (text: string) => void;
  onCategoryChange: (category: RecordCategory | undefined) => void;
}

export function TimelineFilters({
  vehicle,
  searchText,
  category,
  onSearchTextChange,
  onCategoryChange,
}: TimelineFiltersProps) {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const options = [undefined, ...listFuelCategories(vehicle), ...EXPENSE_CATEGORIES];

  return (
    <VStack gap="sm">
      <HStack gap="sm">
        <VStack flex={1}>
          <SearchField
            label={t('timeline.search')}
            clearLabel={t('timeline.clearSearch')}
            value={searchText}
            onChangeText={onSearchTextChange}
            maxLength={MAX_SEARCH_LENGTH}
          />
        </VStack>
        <IconButton
          icon="download-outline"
          variant="page"
          accessibilityLabel={t('transfer.title')}
          onPress={() => navigation.navigate('RecordTransfer', { vehicleId: vehicle.id })}
        />
      </HStack>
      <ChipStrip>
        {options.map((option) => (
          <Chip
            key={option ?? 'all'}
            role="radio"
            label={option ? CATEGORY_LABELS[option] : t('timeline.allCategories')}
            isSelected={option === category}
            onPress={() => onCategoryChange(option)}
          />
        ))}
      </ChipStrip>
    </VStack>
  );
}
