import { sortByUrgency, type ObdSessionSummary } from '@tickover/contracts/diagnostics';
import { useTranslation } from 'react-i18next';

import { Card, CardHeader, DividedList, Text } from '../../../components/ui';
import { formatFaultCount } from '../services/formatSession';
import { FaultCodeRow } from './FaultCodeRow';

/** The codes of a session whose read succeeded. */
export function SavedFaultsCard({ session, caption }: { session: ObdSessionSummary; caption?: string }) {
  const { t } = useTranslation('diagnostics');
  const { vehicleId, faultCodes, clearedFaultCodes, freezeFrame } = session;
  const hasCodes = faultCodes.length > 0;
  return (
    <Card>
      <CardHeader
        icon={hasCodes ? 'alert-circle-outline' : 'checkmark-circle-outline'}
        title={formatFaultCount(faultCodes.length)}
        trailing={
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        }
      />
      {hasCodes && (
        <DividedList>
          {sortByUrgency(faultCodes).map((code) => (
            <FaultCodeRow
              key={code}
              vehicleId={vehicleId}
              code={code}
              statuses={clearedFaultCodes.includes(code) ? ['cleared'] : []}
              freezeFrame={freezeFrame}
            />
          ))}
        </DividedList>
      )}
      <Text variant="caption" color="textMuted">
        {t('faults.scope')}
      </Text>
    </Card>
  );
}
