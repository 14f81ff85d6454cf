import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Header, QueryState, Screen, ScrollContent } from '../../../components/ui';
import { PassportWebView } from '../components/PassportWebView';
import { usePassportHtml } from '../hooks/usePassport';

/** Shows the page from its HTML, so that the owner can check it before it has a public link. */
export function PassportPreviewScreen({ route }: StaticScreenProps<{ vehicleId: string }>) {
  const { t } = useTranslation('passports');
  const htmlQuery = usePassportHtml(route.params.vehicleId);

  return (
    <Screen>
      <Header title={t('preview.title')} />
      {htmlQuery.data === undefined ? (
        <ScrollContent>
          <QueryState query={htmlQuery} layout="cards" />
        </ScrollContent>
      ) : (
        <PassportWebView source={{ html: htmlQuery.data }} />
      )}
    </Screen>
  );
}
