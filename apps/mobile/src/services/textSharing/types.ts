export interface TextSharing {
  copyText(text: string): Promise<void>;
  /** Resolves to an empty string when the clipboard has no text or the user denies access. */
  readClipboard(): Promise<string>;
  shareText(text: string): Promise<void>;
}
