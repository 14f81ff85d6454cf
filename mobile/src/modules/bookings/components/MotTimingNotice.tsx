import { getMotSlotTiming } from '@tickover/contracts/bookings';
import { formatDate, type IsoDate } from '@tickover/contracts/common';
import { getEarliestMotDate } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui';

/** Warns when a test on `date` is after `motDue`, or too early to keep it as the renewal date. */
export function MotTimingNotice({ date, motDue }: { date: IsoDate; motDue: IsoDate }) {
  const { t } = useTranslation('bookings', { keyPrefix: 'mot' });
  const timing = getMotSlotTiming(date, motDue);
  if (timing === 'inWindow') return null;

  const limitDate = timing === 'tooEarly' ? getEarliestMotDate(motDue) : motDue;
  return (
    <Notice tone="warning" title={t(`${timing}Title`)} message={t(timing, { date: formatDate(limitDate) })} />
  );
}
