import { formatInteger } from '@tickover/contracts/common';

const MAX_EXAMPLE_ROW_COUNT = 10;
const PROGRESS_INTERVAL_ROWS = 100_000;

/** Thrown by a row parser. `message` is the reason, and rows with the same reason are reported together. */
export class SkippedRowError extends Error {}

export type ProgressListener = (message: string) => void;

/** Counts what became of the rows of one seed file. */
export class FileReport {
  loadedCount = 0;
  skippedCount = 0;
  private readonly issues = new Map<string, { count: number; rowNumbers: number[] }>();

  constructor(
    readonly fileName: string,
    private readonly onProgress: ProgressListener,
  ) {}

  addLoadedRow(): void {
    this.loadedCount += 1;
    if (this.loadedCount % PROGRESS_INTERVAL_ROWS === 0) {
      this.onProgress(`${this.fileName}: ${formatInteger(this.loadedCount)} rows so far`);
    }
  }

  addSkippedRow(rowNumber: number, reason: string): void {
    this.skippedCount += 1;
    this.addIssue(rowNumber, `skipped: ${reason}`);
  }

  /** For a row that is loaded with one of its values dropped or corrected. */
  addCorrection(rowNumber: number, description: string): void {
    this.addIssue(rowNumber, `corrected: ${description}`);
  }

  formatSummary(): string {
    const totals = `${formatInteger(this.loadedCount)} loaded, ${formatInteger(this.skippedCount)} skipped`;
    const issueLines = [...this.issues].map(([description, { count, rowNumbers }]) => {
      const ellipsis = count > rowNumbers.length ? ', ...' : '';
      return `  ${formatInteger(count)} ${description} (row ${rowNumbers.join(', ')}${ellipsis})`;
    });
    return [`${this.fileName}: ${totals}`, ...issueLines].join('\n');
  }

  private addIssue(rowNumber: number, description: string): void {
    const issue = this.issues.get(description) ?? { count: 0, rowNumbers: [] };
    issue.count += 1;
    if (issue.rowNumbers.length < MAX_EXAMPLE_ROW_COUNT) issue.rowNumbers.push(rowNumber);
    this.issues.set(description, issue);
  }
}
