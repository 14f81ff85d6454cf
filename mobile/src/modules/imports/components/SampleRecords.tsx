import { formatDate, formatMiles, formatPounds } from '@tickover/contracts/common';
import type { ImportPreview } from '@tickover/contracts/imports';
import { CATEGORY_LABELS } from '@tickover/contracts/records';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup, SectionLabel, Text } from '../../../components/ui';

export function SampleRecords({ records }: { records: ImportPreview['sampleRecords'] }) {
  const { t } = useTranslation('imports', { keyPrefix: 'samples' });
  if (records.length === 0) return null;
  return (
    <>
      <SectionLabel>{t('section')}</SectionLabel>
      <RowGroup>
        {records.map((record, index) => (
          <Row
            key={index}
            title={CATEGORY_LABELS[record.category]}
            subtitle={[formatDate(record.date), record.mileage && formatMiles(record.mileage)]
              .filter(Boolean)
              .join(' · ')}
            trailing={
              record.costGbpPence !== null && <Text variant="value">{formatPounds(record.costGbpPence)}</Text>
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
