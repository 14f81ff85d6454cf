import { GAUGE_PIDS } from '@tickover/contracts/diagnostics';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '../../../components/ui';
import { getCoolantVerdict } from '../services/gauges';
import type { LiveSession } from '../services/LiveSession';

export function OverheatingNotice({ session }: { session: LiveSession }) {
  const { t } = useTranslation('diagnostics', { keyPrefix: 'overheating' });
  const isOverheating = useStore(session.store, ({ readings }) => {
    const reading = readings[GAUGE_PIDS.coolant];
    return reading !== undefined && getCoolantVerdict(reading.value) === 'overheating';
  });

  if (!isOverheating) return null;
  return <Notice tone="error" icon="thermometer-outline" title={t('title')} message={t('message')} />;
}
