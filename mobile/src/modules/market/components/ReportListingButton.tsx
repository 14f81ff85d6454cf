import { REPORT_REASONS, reportRequestSchema } from '@tickover/contracts/market';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, FormChoiceField, FormTextField, Notice, Sheet } from '../../../components/ui';
import { useFeedback } from '../../../hooks/useFeedback';
import { useZodForm } from '../../../hooks/useZodForm';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { useReportListing } from '../hooks/useListings';
import { requireChoice } from '../services/requireChoice';

const reportFormSchema = z.object({
  reason: requireChoice(reportRequestSchema.shape.reason),
  details: reportRequestSchema.shape.details.unwrap(),
});

export function ReportListingButton({ listingId }: { listingId: string }) {
  const { t } = useTranslation('market', { keyPrefix: 'report' });
  const { showSuccess } = useFeedback();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { control, handleSubmit } = useZodForm(reportFormSchema, { reason: null, details: '' });
  const reportListing = useReportListing(listingId);

  function handleSent() {
    setIsSheetVisible(false);
    showSuccess(t('sent'));
  }

  const submitForm = handleSubmit((report) => reportListing.mutate(report, { onSuccess: handleSent }));

  return (
    <>
      <Button
        label={t('action')}
        icon="flag-outline"
        variant="text"
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet isVisible={isSheetVisible} title={t('action')} onClose={() => setIsSheetVisible(false)}>
        <FormChoiceField
          control={control}
          name="reason"
          label={t('reason')}
          options={REPORT_REASONS.map((value) => ({ value, label: t(`reasons.${value}`) }))}
        />
        <FormTextField control={control} name="details" label={t('details')} hint={t('hint')} multiline />
        {reportListing.error && <Notice tone="error" message={getErrorMessage(reportListing.error)} />}
        <Button label={t('send')} isLoading={reportListing.isPending} onPress={() => void submitForm()} />
      </Sheet>
    </>
  );
}
