import { useMutation } from '@tanstack/react-query';
import { formatDate, toIsoDate } from '@tickover/contracts/common';
import type { Incident, IncidentPhoto } from '@tickover/contracts/helpNow';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../../hooks/useFeedback';
import type { Services } from '../../../services/services';
import { useServices } from '../../../services/ServicesContext';
import { confirmAction } from '../../../store/dialogStore';
import { readPhotoDataUri } from '../../files/services/fileService';
import { buildReportHtml, type PrintedPhoto } from '../services/buildReportHtml';

/** Reads one photo at a time, to bound memory. */
async function readPhotos(services: Services, photos: IncidentPhoto[]): Promise<PrintedPhoto[]> {
  const printedPhotos: PrintedPhoto[] = [];
  for (const photo of photos) {
    printedPhotos.push({ ...photo, dataUri: await readPhotoDataUri(services, photo.id).catch(() => null) });
  }
  return printedPhotos;
}

/** Makes the PDF on the phone and opens the share sheet. */
export function useShareReport() {
  const { t } = useTranslation('helpNow', { keyPrefix: 'report' });
  const services = useServices();
  const { showErrorMessage } = useFeedback();

  async function confirmMissingPhotos(photos: PrintedPhoto[]): Promise<boolean> {
    const missingCount = photos.filter(({ dataUri }) => dataUri === null).length;
    if (missingCount === 0) return true;
    return confirmAction({
      icon: 'images-outline',
      title: t('missingPhotos.title', { count: missingCount }),
      message: t('missingPhotos.message'),
      confirmLabel: t('missingPhotos.confirm'),
    });
  }

  async function shareReport(incident: Incident): Promise<void> {
    const photos = await readPhotos(services, incident.photos);
    if (!(await confirmMissingPhotos(photos))) return;

    const uri = await services.pdfPrinter.printToFile(
      buildReportHtml(incident, photos, services.clock.getNow()),
    );
    const date = formatDate(toIsoDate(new Date(incident.occurredAt)));
    const name = t('pdf.fileName', { heading: t(`headings.${incident.kind}`), date });
    await services.shareSheet.shareFile({ uri, name, contentType: 'application/pdf' });
  }

  return useMutation({ mutationFn: shareReport, onError: () => showErrorMessage(t('shareFailed')) });
}
