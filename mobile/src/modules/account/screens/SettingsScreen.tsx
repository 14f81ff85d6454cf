import { useTranslation } from 'react-i18next';

import {
  Card,
  Field,
  Header,
  OfflineNotice,
  QueryState,
  RowGroup,
  Screen,
  ScrollContent,
  SectionLabel,
  SegmentedControl,
} from '../../../components/ui';
import { THEME_PREFERENCES, usePreferencesStore } from '../../../store/preferencesStore';
import { ExportAccountRow } from '../../exports/components/ExportAccountRow';
import { DeleteAccountRow } from '../components/DeleteAccountRow';
import { ReminderSettings } from '../components/ReminderSettings';
import { SignOutRow } from '../components/SignOutRow';
import { useAccount } from '../hooks/useAccount';

export function SettingsScreen() {
  const { t } = useTranslation('account', { keyPrefix: 'settings' });
  const accountQuery = useAccount();
  const themePreference = usePreferencesStore((state) => state.themePreference);

  return (
    <Screen>
      <Header title={t('title')} />
      <ScrollContent>
        {accountQuery.data && <OfflineNotice error={accountQuery.error} />}
        <SectionLabel>{t('remindersSection')}</SectionLabel>
        {accountQuery.data ? (
          <ReminderSettings account={accountQuery.data} />
        ) : (
          <QueryState query={accountQuery} />
        )}

        <SectionLabel>{t('appearanceSection')}</SectionLabel>
        <Card>
          <Field label={t('theme')}>
            <SegmentedControl
              accessibilityLabel={t('theme')}
              options={THEME_PREFERENCES.map((value) => ({ value, label: t(`themes.${value}`) }))}
              value={themePreference}
              onChange={(value) => usePreferencesStore.setState({ themePreference: value })}
            />
          </Field>
        </Card>

        <SectionLabel>{t('accountSection')}</SectionLabel>
        <RowGroup>
          <ExportAccountRow />
          <SignOutRow />
          <DeleteAccountRow />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
