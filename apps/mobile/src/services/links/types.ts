export interface Links {
  /** Resolves to the URL that launched the app, or null. */
  getInitialUrl(): Promise<string | null>;
  /** Reports each URL that arrives while the app runs. Returns the unsubscribe function. */
  subscribeToUrls(listener: (url: string) => void): () => void;
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
