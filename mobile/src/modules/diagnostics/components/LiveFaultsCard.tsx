import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import {
  Button,
  Card,
  CardHeader,
  DividedList,
  HStack,
  Notice,
  Pill,
  Spinner,
  Text,
} from '../../../components/ui';
import { useFeedback } from '../../../hooks/useFeedback';
import { confirmAction } from '../../../store/dialogStore';
import { listCodeKinds, listFaultCodes, type FaultReport } from '../obd/faultReport';
import { formatFaultCount } from '../services/formatSession';
import type { LiveSession } from '../services/LiveSession';
import { FaultCodeRow } from './FaultCodeRow';

interface LiveFaultsCardProps {
  vehicleId: string;
  session: LiveSession;
}

function FaultReportCard({ vehicleId, session, report }: LiveFaultsCardProps & { report: FaultReport }) {
  const { t } = useTranslation('diagnostics');
  const { showSuccess, showErrorMessage } = useFeedback();
  const codes = listFaultCodes(report);
  const hasCodes = codes.length > 0;
  const { stored, pending } = report.codesByKind;
  // Clearing leaves a permanent code, and resets the self-tests that would remove it.
  const canClear = Boolean(stored?.length || pending?.length);
  const isIncomplete = (stored?.length ?? 0) < report.storedCodeCount;

  async function confirmClear() {
    const isConfirmed = await confirmAction({
      icon: 'warning-outline',
      title: t('clear.title'),
      message: t('clear.message'),
      confirmLabel: t('clear.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await session.clearFaults().then(
      () => showSuccess(t('clear.done')),
      () => showErrorMessage(t('clear.failed')),
    );
  }

  const clearAction = {
    label: t('clear.action'),
    accessibilityLabel: t('clear.actionLabel'),
    onPress: () => void confirmClear(),
  };
  return (
    <Card>
      <CardHeader
        icon={hasCodes || report.isWarningLightOn ? 'alert-circle-outline' : 'checkmark-circle-outline'}
        title={formatFaultCount(codes.length)}
        action={canClear ? clearAction : undefined}
      />
      {hasCodes && (
        <DividedList>
          {codes.map((code) => (
            <FaultCodeRow
              key={code}
              vehicleId={vehicleId}
              code={code}
              statuses={listCodeKinds(report, code)}
              freezeFrame={report.freezeFrame}
            />
          ))}
        </DividedList>
      )}
      {isIncomplete && (
        <Notice tone="warning" message={t('faults.incomplete', { count: report.storedCodeCount })} />
      )}
      <HStack gap="sm" justify="space-between" canWrap>
        {report.isWarningLightOn ? (
          <Pill tone="warning" label={t('faults.lightOn')} />
        ) : (
          <Pill tone="success" label={t('faults.lightOff')} />
        )}
        <Button
          variant="secondary"
          size="small"
          label={t('faults.readAgain')}
          onPress={() => void session.readFaults()}
        />
      </HStack>
      <Text variant="caption" color="textMuted">
        {t('faults.scope')} {pending === null && t('faults.noPendingSupport')}
      </Text>
    </Card>
  );
}

export function LiveFaultsCard({ vehicleId, session }: LiveFaultsCardProps) {
  const { t } = useTranslation('diagnostics', { keyPrefix: 'faults' });
  const isReading = useStore(session.store, (state) => state.isReadingFaults);
  const report = useStore(session.store, (state) => state.faultReport);

  if (isReading) {
    return (
      <Card>
        <CardHeader icon="search-outline" title={t('reading')} trailing={<Spinner />} />
      </Card>
    );
  }
  if (report === null) {
    return (
      <Notice
        tone="error"
        title={t('failedTitle')}
        message={t('failedMessage')}
        action={{ label: t('readAgain'), onPress: () => void session.readFaults() }}
      />
    );
  }
  return <FaultReportCard vehicleId={vehicleId} session={session} report={report} />;
}
