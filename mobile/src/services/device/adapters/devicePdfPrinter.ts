import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import type { PdfPrinter } from '../pdfPrinter';

const A4_SIZE_POINTS = { width: 595, height: 842 };
const MARGIN_POINTS = 40;
const MARGINS = { top: MARGIN_POINTS, right: MARGIN_POINTS, bottom: MARGIN_POINTS, left: MARGIN_POINTS };
/** Android ignores the `margins` option and reads this rule instead. */
const ANDROID_PAGE_STYLE = `<style>@page { margin: ${MARGIN_POINTS}pt; }</style>`;

async function printToFile(html: string): Promise<string> {
  const { uri } = await printToFileAsync({
    ...A4_SIZE_POINTS,
    html: Platform.OS === 'android' ? html + ANDROID_PAGE_STYLE : html,
    margins: MARGINS,
    // Android otherwise scales the text by the phone's font size setting.
    textZoom: 100,
  });
  return uri;
}

export function createDevicePdfPrinter(): PdfPrinter {
  return { printToFile };
}
