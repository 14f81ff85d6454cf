import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { DetailRow, DividedList } from '../../../components/ui';
import { PID_DEFINITIONS, type Pid } from '../obd/pids';
import { formatReading } from '../services/formatReading';
import type { LiveSession } from '../services/LiveSession';

function ReadingRow({ session, pid }: { session: LiveSession; pid: Pid }) {
  const { t } = useTranslation('diagnostics');
  const reading = useStore(session.store, ({ readings }) => readings[pid]);
  const value = reading ? formatReading(pid, reading.value) : t('live.noValue');
  return (
    <DetailRow
      label={t(`readings.${PID_DEFINITIONS[pid].name}`)}
      value={reading?.isStale ? `${value} · ${t('live.stale')}` : value}
    />
  );
}

export function OtherReadings({ session }: { session: LiveSession }) {
  useEffect(() => session.watchOtherPids(), [session]);
  return (
    <DividedList>
      {session.otherPids.map((pid) => (
        <ReadingRow key={pid} session={session} pid={pid} />
      ))}
    </DividedList>
  );
}
