import { useNavigation } from '@react-navigation/native';
import { formatDate } from '@tickover/contracts/common';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useAccount } from '../../account/hooks/useAccount';
import { useUpcomingReminders } from '../hooks/useUpcomingReminders';

export function NextReminderRow({ vehicleId }: { vehicleId: string }) {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const now = useNow().toISOString();
  const { data: account } = useAccount();
  const { data: reminders } = useUpcomingReminders();
  const isOff = account !== undefined && !account.notificationsEnabled && !account.emailRemindersEnabled;

  function getSubtitle() {
    if (isOff) return t('next.off');
    const next = reminders?.find((reminder) => reminder.vehicleId === vehicleId && reminder.sendAt > now);
    if (!next) return t('next.unknown');
    // 09:00 in London is always on the same UTC date.
    return t('next.scheduled', { date: formatDate(next.sendAt.slice(0, 10)), kind: t(`kinds.${next.kind}`) });
  }

  return (
    <Row
      icon={isOff ? 'notifications-off-outline' : 'notifications-outline'}
      tone={isOff ? 'warning' : 'info'}
      title={t('next.title')}
      subtitle={getSubtitle()}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
