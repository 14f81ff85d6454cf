import { useNavigation } from '@react-navigation/native';
import type { Passport } from '@tickover/contracts/passports';
import { useTranslation } from 'react-i18next';

import { Icon, Row, RowGroup } from '../../../components/ui';
import { useFeedback } from '../../../hooks/useFeedback';
import { useServices } from '../../../services/ServicesContext';
import { PassportPdfRow } from './PassportPdfRow';
import { RevokeLinkRow } from './RevokeLinkRow';

function CopyLinkRow({ shareUrl }: { shareUrl: string }) {
  const { t } = useTranslation('passports', { keyPrefix: 'share' });
  const { clipboard } = useServices();
  const { showSuccess, showError } = useFeedback();

  function copyLink() {
    clipboard.copyText(shareUrl).then(() => showSuccess(t('copied')), showError);
  }

  return (
    <Row
      icon="link-outline"
      title={t('copy')}
      subtitle={t('copyHint')}
      trailing={<Icon name="copy-outline" size={18} color="textMuted" />}
      onPress={copyLink}
    />
  );
}

export function SharingRows({ passport: { vehicleId, shareUrl } }: { passport: Passport }) {
  const { t } = useTranslation('passports');
  const navigation = useNavigation();
  return (
    <RowGroup>
      {shareUrl !== null && <CopyLinkRow shareUrl={shareUrl} />}
      <Row
        icon="eye-outline"
        title={t('preview.title')}
        subtitle={t('preview.hint')}
        onPress={() => navigation.navigate('PassportPreview', { vehicleId })}
      />
      <PassportPdfRow vehicleId={vehicleId} />
      <Row
        icon="pricetag-outline"
        title={t('sell.title')}
        subtitle={t('sell.hint')}
        onPress={() => navigation.navigate('VehicleDetail', { vehicleId, tab: 'sell' }, { pop: true })}
      />
      {shareUrl !== null && <RevokeLinkRow vehicleId={vehicleId} />}
    </RowGroup>
  );
}
