import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApi, useServices } from '../../../services/ServicesContext';
import { useVehicle } from '../../vehicles/hooks/useVehicles';
import { fetchPassportHtml } from '../services/passportService';

/** Prints the server's own page, so the PDF can hold nothing that the public page does not. */
export function useSharePassportPdf(vehicleId: string) {
  const { t } = useTranslation('passports');
  const api = useApi();
  const { pdfPrinter, shareSheet } = useServices();
  const name = t('pdf.fileName', { registration: useVehicle(vehicleId)?.registration ?? '' });

  async function sharePdf() {
    const uri = await pdfPrinter.printToFile(await fetchPassportHtml(api, vehicleId));
    await shareSheet.shareFile({ uri, name, contentType: 'application/pdf' });
  }

  return useMutation({ mutationFn: sharePdf });
}
