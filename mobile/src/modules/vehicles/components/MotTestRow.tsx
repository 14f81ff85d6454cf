import { formatDate, formatInteger, formatMiles } from '@tickover/contracts/common';
import type { MotTest } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import { Pill, Row } from '../../../components/ui';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { groupDefects } from '../services/groupDefects';

export function MotTestRow({ motTest }: { motTest: Omit<MotTest, 'vehicleId'> }) {
  const { t } = useTranslation('vehicles', { keyPrefix: 'mot' });
  const isCompact = useIsCompactLayout();
  const isPass = motTest.result === 'pass';
  const [worstGroup] = groupDefects(motTest.defects);
  const defectCount =
    worstGroup && t(`defectCounts.${worstGroup.severity}`, { count: worstGroup.texts.length });

  function formatOdometer({ odometer, odometerKilometres }: typeof motTest) {
    if (odometer === null) return t('noOdometer');
    if (odometerKilometres === null) return formatMiles(odometer);
    return t('kilometres', { miles: formatMiles(odometer), kilometres: formatInteger(odometerKilometres) });
  }

  return (
    <Row
      icon={isPass ? 'checkmark' : 'close'}
      tone={isPass ? 'success' : 'error'}
      title={`${t(`results.${motTest.result}`)} · ${formatDate(motTest.date)}`}
      subtitle={
        isCompact && defectCount ? `${formatOdometer(motTest)} · ${defectCount}` : formatOdometer(motTest)
      }
      trailing={!isCompact && defectCount ? <Pill tone={worstGroup.tone} label={defectCount} /> : null}
    />
  );
}
