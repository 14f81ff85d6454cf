export interface LinkOpener {
  /** Opens an `https:` or `tel:` URL in its system app. Rejects when no app can open it. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
