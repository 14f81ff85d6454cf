import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/ui';
import { useLinks } from '../../../hooks/useLinks';
import { useServices } from '../../../services/ServicesContext';

const PAGE_ICONS = { privacy: 'lock-closed-outline', terms: 'document-text-outline' } as const;

export function LegalLinkRow({ page }: { page: 'privacy' | 'terms' }) {
  const { t } = useTranslation('account', { keyPrefix: 'about' });
  const { config } = useServices();
  const { openUrl } = useLinks();
  const url = page === 'privacy' ? config.privacyUrl : config.termsUrl;
  return <Row icon={PAGE_ICONS[page]} title={t(page)} isExternalLink onPress={() => openUrl(url)} />;
}
