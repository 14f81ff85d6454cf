import type { FuelCategory } from '@tickover/contracts/records';
import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow, FormTextField, Text, VStack } from '../../../components/ui';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { deriveAmount, type AmountName } from '../services/fuelAmounts';
import type { FuelEntryFormValues } from '../services/fuelEntryForm';

interface AmountFieldsProps {
  category: FuelCategory;
  /** A field for the fourth cell of the grid. */
  children: ReactNode;
}

/** Three linked fields: a blank one, or else the one edited least recently, is derived from the other two. */
export function AmountFields({ category, children }: AmountFieldsProps) {
  const { t } = useTranslation('fuel');
  const isCompact = useIsCompactLayout();
  const { control, getValues, setValue, setFocus, clearErrors } = useFormContext<FuelEntryFormValues>();
  const [namesByEditOrder, setNamesByEditOrder] = useState<AmountName[]>(['unitPrice', 'cost', 'quantity']);

  function handleChange(name: AmountName, text: string) {
    const otherNames = namesByEditOrder.filter((otherName) => otherName !== name);
    const blankNames = otherNames.filter((otherName) => getValues(otherName) === '');
    const filledNames = otherNames.filter((otherName) => getValues(otherName) !== '');
    const orderedNames = [...blankNames, ...filledNames, name];
    const [derivedName] = orderedNames;

    setNamesByEditOrder(orderedNames);
    setValue(name, text, { shouldDirty: true });
    if (derivedName) setValue(derivedName, deriveAmount(derivedName, getValues(), category));
    clearErrors(namesByEditOrder);
  }

  function getFieldProps(name: AmountName) {
    const onChangeText = (text: string) => handleChange(name, text);
    return { control, name, onChangeText, keyboardType: 'decimal-pad', selectTextOnFocus: true } as const;
  }

  return (
    <>
      <FieldRow>
        <FormTextField
          {...getFieldProps('quantity')}
          label={t(`${category}.quantityLabel`)}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('cost')}
        />
        <FormTextField {...getFieldProps('cost')} label={t('form.total')} prefix="£" />
      </FieldRow>
      <VStack gap="xs">
        <FieldRow>
          <FormTextField
            {...getFieldProps('unitPrice')}
            label={t(`${category}.unitPrice`)}
            suffix="p"
            hint={isCompact ? t('form.amountsHint') : undefined}
          />
          {children}
        </FieldRow>
        {!isCompact && (
          <Text variant="caption" color="textMuted">
            {t('form.amountsHint')}
          </Text>
        )}
      </VStack>
    </>
  );
}
