export interface SpeechVoice {
  identifier: string;
  locale: string;
}

export interface SpeechRequest {
  text: string;
  voice: SpeechVoice;
  /** A multiple of the voice's normal rate. */
  rate: number;
}

export type SpeechOutcome = 'finished' | 'stopped' | 'failed';

export interface Speech {
  /** Returns the installed voices, the most suitable first. */
  getVoices(): Promise<SpeechVoice[]>;
  /** Replaces any current playback, and resolves when this playback ends. */
  speakText(request: SpeechRequest): Promise<SpeechOutcome>;
  stopPlayback(): Promise<void>;
}
