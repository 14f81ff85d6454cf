import type { PdfPrinter } from '@tickover/mobile/src/services/device/pdfPrinter';

export class FakePdfPrinter implements PdfPrinter {
  readonly printedHtml: string[] = [];
  /** When false, `printToFile` rejects. */
  canPrint = true;

  async printToFile(html: string): Promise<string> {
    if (!this.canPrint) throw new Error('Printing failed: canPrint=false');
    this.printedHtml.push(html);
    return `file:///cache/Print/${this.printedHtml.length}.pdf`;
  }
}
