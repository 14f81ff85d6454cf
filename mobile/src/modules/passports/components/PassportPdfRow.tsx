import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../../components/ui';
import { useFeedback } from '../../../hooks/useFeedback';
import { useSharePassportPdf } from '../hooks/useSharePassportPdf';

export function PassportPdfRow({ vehicleId }: { vehicleId: string }) {
  const { t } = useTranslation('passports', { keyPrefix: 'pdf' });
  const { showError } = useFeedback();
  const sharePdf = useSharePassportPdf(vehicleId);

  return (
    <ActionRow
      icon="download-outline"
      title={t('title')}
      subtitle={t('hint')}
      pendingSubtitle={t('pending')}
      isPending={sharePdf.isPending}
      onPress={() => sharePdf.mutate(undefined, { onError: showError })}
    />
  );
}
