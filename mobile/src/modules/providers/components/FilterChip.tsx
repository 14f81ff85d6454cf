import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, OptionSheet } from '../../../components/ui';

interface FilterChipProps<Value> {
  title: string;
  values: readonly Value[];
  value: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
  isSelected?: boolean;
}

/** A chip that names the current value and opens a sheet of the others. */
export function FilterChip<Value extends string | number | undefined>(props: FilterChipProps<Value>) {
  const { title, values, value, getLabel, onChange, isSelected } = props;
  const { t } = useTranslation('providers');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectOption(optionValue: string) {
    for (const candidate of values) {
      if (String(candidate) === optionValue) onChange(candidate);
    }
  }

  return (
    <>
      <Chip
        label={getLabel(value)}
        accessibilityLabel={t('filters.label', { title, value: getLabel(value) })}
        trailingIcon="chevron-down"
        isSelected={isSelected}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={title}
        options={values.map((candidate) => ({ value: String(candidate), label: getLabel(candidate) }))}
        value={String(value)}
        onChange={selectOption}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
