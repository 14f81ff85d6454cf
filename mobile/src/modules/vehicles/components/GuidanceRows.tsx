import { formatDate } from '@tickover/contracts/common';
import {
  getEarliestMotDate,
  getUlezStatus,
  type UlezStatus,
  type Vehicle,
} from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '../../../components/ui';
import { LINKS } from '../../../constants/links';
import type { Tone } from '../../../constants/theme';
import { useLinks } from '../../../hooks/useLinks';
import { useToday } from '../../../hooks/useNow';
import { NextReminderRow } from '../../reminders/components/NextReminderRow';

const ULEZ_TONES: Record<UlezStatus, Tone> = {
  compliant: 'success',
  likelyCompliant: 'success',
  likelyNotCompliant: 'warning',
  notCompliant: 'warning',
  unknown: 'neutral',
};

export function GuidanceRows({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation('vehicles', { keyPrefix: 'guidance' });
  const { openUrl } = useLinks();
  const today = useToday();
  const ulezStatus = getUlezStatus(vehicle);
  const { motDue, motDueSource } = vehicle;
  const hasValidCertificate = motDueSource === 'certificate' && motDue !== null && motDue >= today;
  const earliestMotDate = hasValidCertificate ? getEarliestMotDate(motDue) : null;

  return (
    <RowGroup>
      <NextReminderRow vehicleId={vehicle.id} />
      {earliestMotDate !== null && (
        <Row
          icon="calendar-outline"
          title={t('earliestMot')}
          subtitle={
            earliestMotDate <= today
              ? t('earliestMotNow')
              : t('earliestMotFuture', { date: formatDate(earliestMotDate) })
          }
        />
      )}
      <Row
        icon="leaf-outline"
        tone={ULEZ_TONES[ulezStatus]}
        title={t(`ulez.${ulezStatus}`)}
        subtitle={t('ulezHint')}
        isExternalLink
        onPress={() => openUrl(LINKS.ulezCheck)}
      />
      <Row
        icon="receipt-outline"
        title={t('taxLink')}
        subtitle={t('taxLinkHint')}
        isExternalLink
        onPress={() => openUrl(LINKS.vehicleTax)}
      />
    </RowGroup>
  );
}
