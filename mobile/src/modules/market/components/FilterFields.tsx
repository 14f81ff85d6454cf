import type { ListingFilters } from '@tickover/contracts/market';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup, Field, SelectField } from '../../../components/ui';
import { formatFilter, setFilter, type FilterName, type FilterValues } from '../services/listingFilters';

interface FilterFieldProps<Name extends FilterName> {
  name: Name;
  values: readonly FilterValues[Name][];
  formatValue?: (value: FilterValues[Name]) => string;
  filters: ListingFilters;
  onChange: (filters: ListingFilters) => void;
}

/** One filter, chosen from a sheet. */
export function FilterSelect<Name extends FilterName>(props: FilterFieldProps<Name>) {
  const { name, values, formatValue = String, filters, onChange } = props;
  const { t } = useTranslation('market', { keyPrefix: 'filters' });
  const labelKey: FilterName = name;

  function selectOption(optionValue: string) {
    const selectedValue = values.find((value) => String(value) === optionValue);
    onChange(setFilter(filters, name, selectedValue));
  }

  return (
    <SelectField
      label={t(labelKey)}
      options={[
        { value: '', label: t('any') },
        ...values.map((value) => ({ value: String(value), label: formatValue(value) })),
      ]}
      value={String(filters[name] ?? '')}
      onChange={selectOption}
      isDisabled={values.length === 0}
    />
  );
}

/** One filter, chosen from chips. */
export function FilterChips<Name extends FilterName>({
  name,
  values,
  filters,
  onChange,
}: Omit<FilterFieldProps<Name>, 'formatValue'>) {
  const { t } = useTranslation('market', { keyPrefix: 'filters' });
  const labelKey: FilterName = name;
  return (
    <Field label={t(labelKey)}>
      <ChipGroup>
        {[undefined, ...values].map((value) => (
          <Chip
            key={String(value)}
            role="radio"
            label={value === undefined ? t('any') : formatFilter(name, value)}
            isSelected={value === filters[name]}
            onPress={() => onChange(setFilter(filters, name, value))}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
