import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/ui';
import { useFeedback } from '../../../hooks/useFeedback';
import { useSharePassportPdf } from '../hooks/useSharePassportPdf';

export function PassportPdfRow({ vehicleId }: { vehicleId: string }) {
  const { t } = useTranslation('passports', { keyPrefix: 'pdf' });
  const { showError } = useFeedback();
  const sharePdf = useSharePassportPdf(vehicleId);

  if (sharePdf.isPending) return <Row icon="download-outline" title={t('title')} subtitle={t('pending')} />;
  return (
    <Row
      icon="download-outline"
      title={t('title')}
      subtitle={t('hint')}
      onPress={() => sharePdf.mutate(undefined, { onError: showError })}
    />
  );
}
