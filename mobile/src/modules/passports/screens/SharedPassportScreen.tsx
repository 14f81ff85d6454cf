import type { StaticScreenProps } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, OfflineState, Screen, ScrollContent } from '../../../components/ui';
import { PassportWebView } from '../components/PassportWebView';

function SharedPage({ url, onRetry }: { url: string; onRetry: () => void }) {
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <ScrollContent>
        <OfflineState onRetry={onRetry} />
      </ScrollContent>
    );
  }
  return <PassportWebView source={{ uri: url }} onError={() => setHasFailed(true)} />;
}

export function SharedPassportScreen({ route }: StaticScreenProps<{ url: string }>) {
  const { t } = useTranslation('passports');
  const [reloadCount, setReloadCount] = useState(0);

  // Reloads on return to the foreground, because the owner may have revoked the link meanwhile.
  useEffect(() => {
    return focusManager.subscribe((isFocused) => {
      if (isFocused) setReloadCount((count) => count + 1);
    });
  }, []);

  return (
    <Screen>
      <Header title={t('title')} />
      <SharedPage key={reloadCount} url={route.params.url} onRetry={() => setReloadCount(reloadCount + 1)} />
    </Screen>
  );
}
