import { formatDate, formatMiles, formatPounds } from '@tickover/contracts/common';
import type { ImportPreview } from '@tickover/contracts/imports';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup, SectionLabel, Text } from '../../../components/ui';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { CATEGORY_APPEARANCES, getRecordTitle } from '../../records/services/describeRecord';

export function SampleRecords({ records }: { records: ImportPreview['sampleRecords'] }) {
  const { t } = useTranslation('imports', { keyPrefix: 'samples' });
  const separator = useIsCompactLayout() ? '\n' : ' · ';
  if (records.length === 0) return null;
  return (
    <>
      <SectionLabel>{t('section')}</SectionLabel>
      <RowGroup>
        {records.map((record) => (
          <Row
            key={record.id}
            {...CATEGORY_APPEARANCES[record.category]}
            title={getRecordTitle(record)}
            subtitle={[formatDate(record.date), record.mileage && formatMiles(record.mileage)]
              .filter(Boolean)
              .join(separator)}
            trailing={
              record.costGbpPence !== null && (
                <Text variant="value" color="heading">
                  {formatPounds(record.costGbpPence)}
                </Text>
              )
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
