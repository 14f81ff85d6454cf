import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { MessageState, Screen, ScrollContent, TabHeader } from '../components/ui';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('appName')} />
      <ScrollContent>
        <MessageState
          icon="construct-outline"
          tone="error"
          title={t('states.crashTitle')}
          message={t('states.crashMessage')}
          action={{ label: t('actions.retry'), onPress: resetErrorBoundary }}
        />
      </ScrollContent>
    </Screen>
  );
}
