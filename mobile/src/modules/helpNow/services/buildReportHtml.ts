import { formatDateTime } from '@tickover/contracts/common';
import type { Incident, IncidentPhoto } from '@tickover/contracts/helpNow';
import escapeHtml from 'escape-html';

import { lightColors } from '../../../constants/theme';
import { i18n } from '../../../i18n/i18n';
import { describePhoto } from './describeIncident';
import { listReportSections, type ReportRow, type ReportSection } from './reportSections';

const REFERENCE_LENGTH = 8;

const t = i18n.getFixedT(null, 'helpNow', 'report');

/** Uses no backgrounds, which printing omits, and no flexbox, in which WebKit ignores page-break rules. */
const REPORT_STYLES = `
  body { margin: 0; font: 10pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${lightColors.text}; }
  header { padding-bottom: 8pt; border-bottom: 2pt solid ${lightColors.heading}; }
  h1 { margin: 0; font-size: 22pt; color: ${lightColors.heading}; }
  h2 { margin: 12pt 0 3pt; font-size: 11.5pt; color: ${lightColors.heading}; page-break-after: avoid; }
  p { margin: 0; }
  section { orphans: 1; widows: 1; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 2.5pt 0; border-top: 0.5pt solid ${lightColors.divider}; text-align: left; vertical-align: top; }
  th { width: 28%; font-weight: normal; color: ${lightColors.textSecondary}; }
  td, .notes { white-space: pre-wrap; overflow-wrap: break-word; }
  figure { display: inline-block; width: 48%; margin: 6pt 0; vertical-align: top; }
  figure:nth-of-type(odd) { margin-right: 3.5%; }
  figure, .details, footer { page-break-inside: avoid; }
  footer { margin-top: 12pt; font-size: 8pt; }
  .brand { float: right; margin-top: 8pt; font-size: 13pt; color: ${lightColors.primary}; }
  .muted { color: ${lightColors.textMuted}; }
  .photo {
    display: block; box-sizing: border-box; width: 100%; height: 186pt; margin-bottom: 3pt;
    border: 0.5pt solid ${lightColors.divider}; object-fit: contain;
  }
  p.photo { padding: 80pt 20pt 0; text-align: center; }
`;

/** `dataUri` is null when the photo could not be read. */
export interface PrintedPhoto extends IncidentPhoto {
  dataUri: string | null;
}

function renderValue(value: string | null): string {
  return value ? escapeHtml(value) : `<span class="muted">${i18n.t('notRecorded')}</span>`;
}

function renderRow({ label, value, note }: ReportRow): string {
  const text = [value, note].filter(Boolean).join('\n');
  return `<tr><th>${label}</th><td>${renderValue(text)}</td></tr>`;
}

function renderSection({ name, rows }: ReportSection): string {
  return `<section class="details"><h2>${t(`sections.${name}`)}</h2><table>${rows.map(renderRow).join('')}</table></section>`;
}

function renderPhoto(photo: PrintedPhoto, index: number): string {
  const { title, timestamp } = describePhoto(photo);
  const picture =
    photo.dataUri === null
      ? `<p class="photo muted">${t('pdf.missingPhoto')}</p>`
      : `<img class="photo" alt="" src="${photo.dataUri}">`;
  return `<figure>${picture}<figcaption><b>${index + 1}. ${title}</b><br>${timestamp}</figcaption></figure>`;
}

function renderPhotos(photos: PrintedPhoto[]): string {
  if (photos.length === 0) return '';
  return `<section><h2>${t('sections.photos')}</h2>${photos.map(renderPhoto).join('')}</section>`;
}

export function buildReportHtml(incident: Incident, photos: PrintedPhoto[], now: Date): string {
  const heading = t(`headings.${incident.kind}`);
  const reference = incident.id.slice(0, REFERENCE_LENGTH).toUpperCase();
  const footer = t('pdf.footer', {
    startedAt: formatDateTime(incident.startedAt),
    createdAt: formatDateTime(now),
  });

  return `<!DOCTYPE html>
<html lang="en-GB">
  <head><meta charset="utf-8"><title>${heading}</title><style>${REPORT_STYLES}</style></head>
  <body>
    <header>
      <b class="brand">${i18n.t('appName')}</b>
      <h1>${heading}</h1>
      <p class="muted">${t('pdf.reference', { reference })}</p>
    </header>
    ${listReportSections(incident).map(renderSection).join('')}
    <h2>${t('sections.notes')}</h2>
    <p class="notes">${renderValue(incident.notes)}</p>
    ${renderPhotos(photos)}
    <footer class="muted">${footer}</footer>
  </body>
</html>`;
}
