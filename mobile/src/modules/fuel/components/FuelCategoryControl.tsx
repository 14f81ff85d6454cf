import { listFuelCategories } from '@tickover/contracts/fuel';
import { CATEGORY_LABELS, type FuelCategory } from '@tickover/contracts/records';
import type { Vehicle } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../../components/ui';

interface FuelCategoryControlProps {
  vehicle: Vehicle;
  value: FuelCategory;
  onChange: (category: FuelCategory) => void;
}

/** Drawn only for a plug-in hybrid, which takes both fuel and charge. */
export function FuelCategoryControl({ vehicle, value, onChange }: FuelCategoryControlProps) {
  const { t } = useTranslation('fuel');
  const options = listFuelCategories(vehicle).map((category) => ({
    value: category,
    label: CATEGORY_LABELS[category],
  }));
  if (options.length === 1) return null;

  return (
    <SegmentedControl
      accessibilityLabel={t('categoryLabel')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
