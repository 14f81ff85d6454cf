import type { VehicleRecord } from '@tickover/contracts/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, MessageState, QueryState, Screen, ScrollContent } from '../../../components/ui';
import { useRecord } from '../hooks/useRecords';

interface RecordLoaderProps {
  vehicleId: string;
  recordId: string;
  renderScreen: (record: VehicleRecord) => ReactNode;
}

/** Draws a record's screen, or in its place the reason why the record is not available. */
export function RecordLoader({ vehicleId, recordId, renderScreen }: RecordLoaderProps) {
  const { t } = useTranslation('records', { keyPrefix: 'detail' });
  const { query, record, isDeleted } = useRecord(vehicleId, recordId);
  if (record) return renderScreen(record);

  return (
    <Screen>
      <Header title={t('title')} />
      <ScrollContent>
        {isDeleted ? (
          <MessageState icon="trash-outline" title={t('missingTitle')} message={t('missingMessage')} />
        ) : (
          <QueryState query={query} />
        )}
      </ScrollContent>
    </Screen>
  );
}
