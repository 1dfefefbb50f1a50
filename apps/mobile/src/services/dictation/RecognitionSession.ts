import {
  ExpoSpeechRecognitionModule as recognizer,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionResultEvent,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { deactivateAudioSession } from '../speech/audioSession';
import type { DictationFailure, DictationListener, DictationSession } from './types';

const ANDROID_13_API_LEVEL = 33;
const SILENCE_TIMEOUT_MS = 20_000;
const FINAL_RESULT_TIMEOUT_MS = 2_000;
const MAX_SILENT_RUN_COUNT = 3;
const VOLUME_INTERVAL_MS = 100;
const MAX_VOLUME = 10;

const FAILURE_BY_ERROR_CODE: Partial<Record<ExpoSpeechRecognitionErrorCode, DictationFailure>> = {
  'not-allowed': 'permission_denied',
  'service-not-allowed': 'recognizer_unavailable',
  'language-not-supported': 'unsupported_language',
  network: 'network',
};

function supportsContinuousMode(): boolean {
  return Platform.OS !== 'android' || Platform.Version >= ANDROID_13_API_LEVEL;
}

/**
 * One dictation, made of one or more runs of the native recognizer. A run ends at the first pause
 * on Android 12 and after about a minute on iOS, so the session starts another until `stop()`.
 */
export class RecognitionSession implements DictationSession {
  private subscriptions: { remove(): void }[] = [];
  private timeoutId: ReturnType<typeof setTimeout> | undefined;
  private interimText = '';
  private hasRecognizedSpeech = false;
  private silentRunCount = 0;
  private isRunActive = false;
  private isStopRequested = false;

  constructor(
    private readonly locale: string,
    private readonly listener: DictationListener,
  ) {}

  start(): void {
    this.subscriptions = [
      recognizer.addListener('audiostart', () => (this.isRunActive = true)),
      recognizer.addListener('result', (event) => this.handleResult(event)),
      recognizer.addListener('volumechange', ({ value }) => this.handleVolume(value)),
      recognizer.addListener('error', ({ error }) => this.handleError(error)),
      recognizer.addListener('end', () => this.handleRunEnd()),
    ];
    this.scheduleFinish('no_speech', SILENCE_TIMEOUT_MS);
    this.startRun();
  }

  stop(): void {
    this.isStopRequested = true;
    this.scheduleFinish(null, FINAL_RESULT_TIMEOUT_MS);
    recognizer.stop();
  }

  cancel(): void {
    this.isRunActive = false;
    clearTimeout(this.timeoutId);
    this.subscriptions.forEach((subscription) => subscription.remove());
    // iOS rejects deactivation until the audio engine has stopped, which `end` reports.
    const endSubscription = recognizer.addListener('end', () => {
      endSubscription.remove();
      deactivateAudioSession();
    });
    recognizer.abort();
  }

  private startRun(): void {
    recognizer.start({
      lang: this.locale,
      continuous: supportsContinuousMode(),
      interimResults: true,
      maxAlternatives: 1,
      addsPunctuation: true,
      iosTaskHint: 'dictation',
      volumeChangeEventOptions: { enabled: true, intervalMillis: VOLUME_INTERVAL_MS },
    });
  }

  private handleResult({ results, isFinal }: ExpoSpeechRecognitionResultEvent): void {
    // A final result can be empty. The last interim text is then the segment.
    const text = results[0]?.transcript.trim();
    if (text) {
      this.interimText = text;
      this.hasRecognizedSpeech = true;
      this.silentRunCount = 0;
      if (!this.isStopRequested) this.scheduleFinish('no_speech', SILENCE_TIMEOUT_MS);
    }
    if (isFinal) this.commitInterimText();
    else this.listener.onInterimText(this.interimText);
  }

  private handleVolume(volume: number): void {
    this.listener.onLevel(Math.min(Math.max(volume / MAX_VOLUME, 0), 1));
  }

  private handleError(errorCode: ExpoSpeechRecognitionErrorCode): void {
    // `aborted` belongs to the previous session, and silence is handled by the `end` that follows.
    if (['aborted', 'no-speech', 'speech-timeout'].includes(errorCode)) return;
    // iOS emits no `end` when it cannot create the recognizer, so an error ends the session.
    this.finish(this.isStopRequested ? null : (FAILURE_BY_ERROR_CODE[errorCode] ?? 'interrupted'));
  }

  private handleRunEnd(): void {
    // An `end` without an `audiostart` belongs to an earlier run.
    if (!this.isRunActive) return;
    this.isRunActive = false;
    if (this.isStopRequested) {
      this.finish(null);
    } else if (this.hasRecognizedSpeech && this.silentRunCount < MAX_SILENT_RUN_COUNT) {
      this.commitInterimText();
      this.silentRunCount += 1;
      this.startRun();
    } else {
      this.finish('no_speech');
    }
  }

  private commitInterimText(): void {
    if (this.interimText) this.listener.onSegment(this.interimText);
    this.interimText = '';
  }

  private scheduleFinish(failure: DictationFailure | null, delayMs: number): void {
    clearTimeout(this.timeoutId);
    this.timeoutId = setTimeout(() => this.finish(failure), delayMs);
  }

  private finish(failure: DictationFailure | null): void {
    this.cancel();
    this.commitInterimText();
    this.listener.onEnd(failure);
  }
}
