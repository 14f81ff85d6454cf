export interface PdfPrinter {
  /**
   * Renders `html` on A4 pages and resolves to the URI of a temporary PDF. The adapter sets the page margins.
   * Images must be `data:` URIs.
   */
  printToFile(html: string): Promise<string>;
}
