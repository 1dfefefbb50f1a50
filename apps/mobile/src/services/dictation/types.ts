export type DictationFailure =
  | 'permission_denied'
  | 'recognizer_unavailable'
  | 'unsupported_language'
  | 'no_speech'
  | 'network'
  | 'interrupted';

export interface DictationListener {
  /** Receives the current hypothesis for the unfinished segment. It replaces the previous one. */
  onInterimText(text: string): void;
  /** Receives a finished segment. It replaces the interim text and follows earlier segments. */
  onSegment(text: string): void;
  /** Receives the input level, from 0 to 1. */
  onLevel(level: number): void;
  /** Called once, after the last segment. `failure` is null after `stop()`. */
  onEnd(failure: DictationFailure | null): void;
}

export interface DictationSession {
  /** Waits for the final segment, then ends the session. */
  stop(): void;
  /** Releases the microphone at once. The listener is not called again. */
  cancel(): void;
}

export interface Dictation {
  hasRecognizer(): boolean;
  /** Returns null when the device does not report its locales. */
  getSupportedLocales(): Promise<string[] | null>;
  getDeviceLocale(): string;
  /** Reads the permission without showing a system prompt. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  startSession(locale: string, listener: DictationListener): DictationSession;
}
