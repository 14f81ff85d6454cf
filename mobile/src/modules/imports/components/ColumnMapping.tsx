import {
  IMPORT_FIELDS,
  type ImportField,
  type ImportOptions,
  type ImportPreview,
} from '@tickover/contracts/imports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HStack, Icon, OptionSheet, Row, RowGroup, SectionLabel, Text } from '../../../components/ui';

interface ColumnMappingProps {
  columns: ImportPreview['columns'];
  options: ImportOptions;
  onChange: (options: ImportOptions) => void;
}

export function ColumnMapping({ columns, options, onChange }: ColumnMappingProps) {
  const { t } = useTranslation('imports');
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const getHeader = (index: number) =>
    columns[index]?.header || t('columns.unnamed', { position: index + 1 });

  /** Only `ignored` and `notes` can be chosen for several columns. */
  function selectField(field: ImportField) {
    const isExclusive = field !== 'ignored' && field !== 'notes';
    const overrides = columns.map((_, index) => {
      const override = options.columns?.[index] ?? 'auto';
      if (index === editedIndex) return field;
      return isExclusive && override === field ? 'ignored' : override;
    });
    onChange({ ...options, columns: overrides });
  }

  return (
    <>
      <SectionLabel>{t('columns.section')}</SectionLabel>
      <RowGroup>
        {columns.map(({ example, field }, index) => (
          <Row
            key={index}
            title={getHeader(index)}
            subtitle={example}
            accessibilityLabel={t('columns.label', { header: getHeader(index), field: t(`fields.${field}`) })}
            onPress={() => setEditedIndex(index)}
            trailing={
              <HStack gap="xs" style={styles.field}>
                <Text variant="label" color={field === 'ignored' ? 'textMuted' : 'primary'} align="right">
                  {t(`fields.${field}`)}
                </Text>
                <Icon name="chevron-down" size={16} color="textMuted" />
              </HStack>
            }
          />
        ))}
      </RowGroup>
      {editedIndex !== null && (
        <OptionSheet
          isVisible
          title={t('columns.sheetTitle', { header: getHeader(editedIndex) })}
          options={IMPORT_FIELDS.map((value) => ({ value, label: t(`fields.${value}`) }))}
          value={columns[editedIndex]?.field ?? null}
          onChange={selectField}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { maxWidth: '50%' },
});
