import type { User } from '@tickover/contracts/account';
import { useTranslation } from 'react-i18next';

import { Card, Chip, ChipGroup, Field, RowGroup, SwitchRow } from '../../../components/ui';
import { useFeedback } from '../../../hooks/useFeedback';
import { NotificationPermissionNotice } from '../../reminders/components/NotificationPermissionNotice';
import { useAccountSettings } from '../hooks/useAccount';

const LEAD_DAY_OPTIONS = [60, 30, 14, 7, 3, 1, 0];

export function ReminderSettings({ account }: { account: User }) {
  const { t } = useTranslation('account', { keyPrefix: 'settings' });
  const { settings, updateSettings } = useAccountSettings(account);
  const { showErrorMessage } = useFeedback();

  function toggleLeadDays(dayCount: number) {
    const reminderLeadDays = settings.reminderLeadDays.includes(dayCount)
      ? settings.reminderLeadDays.filter((selectedDayCount) => selectedDayCount !== dayCount)
      : [...settings.reminderLeadDays, dayCount];

    if (reminderLeadDays.length === 0) showErrorMessage(t('leadTimeRequired'));
    else updateSettings({ reminderLeadDays });
  }

  return (
    <>
      <Card>
        <Field label={t('leadTimesLabel')} hint={t('leadTimesHint')}>
          <ChipGroup>
            {LEAD_DAY_OPTIONS.map((dayCount) => (
              <Chip
                key={dayCount}
                role="checkbox"
                label={t('leadDays', { count: dayCount })}
                isSelected={settings.reminderLeadDays.includes(dayCount)}
                onPress={() => toggleLeadDays(dayCount)}
              />
            ))}
          </ChipGroup>
        </Field>
      </Card>
      <RowGroup>
        <SwitchRow
          icon="notifications-outline"
          title={t('notifications')}
          subtitle={t('notificationsHint')}
          value={settings.notificationsEnabled}
          onChange={(notificationsEnabled) => updateSettings({ notificationsEnabled })}
        />
        <SwitchRow
          icon="mail-outline"
          title={t('emails')}
          subtitle={t('emailsHint')}
          value={settings.emailRemindersEnabled}
          onChange={(emailRemindersEnabled) => updateSettings({ emailRemindersEnabled })}
        />
      </RowGroup>
      {settings.notificationsEnabled && <NotificationPermissionNotice />}
    </>
  );
}
