import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '../../../components/ui';
import { useLinks } from '../../../hooks/useLinks';
import { getDirectionsUrl, type Destination } from '../services/getDirectionsUrl';

export function ContactRows({ provider }: { provider: Destination & { phone: string | null } }) {
  const { t } = useTranslation('providers', { keyPrefix: 'detail' });
  const { openUrl, callNumber } = useLinks();
  const { address, phone } = provider;
  return (
    <RowGroup>
      <Row
        icon="navigate-outline"
        title={t('directions')}
        subtitle={address}
        isExternalLink
        onPress={() => openUrl(getDirectionsUrl(provider))}
      />
      {phone !== null && (
        <Row icon="call-outline" title={t('call')} subtitle={phone} onPress={() => callNumber(phone)} />
      )}
    </RowGroup>
  );
}
