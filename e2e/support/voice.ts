import type { Page } from '@playwright/test';

declare global {
  interface Window {
    recognition: EventTarget;
    utterance: SpeechSynthesisUtterance;
  }
}

/** Headless Chromium has no microphone or recognizer. This installs scripted ones. */
export async function installRecognizer(page: Page) {
  await page.addInitScript(() => {
    class ScriptedRecognition extends EventTarget {
      start() {
        window.recognition = this;
        this.dispatchEvent(new Event('audiostart'));
      }
      stop() {
        this.dispatchEvent(new Event('end'));
      }
      abort() {
        this.stop();
      }
    }
    Object.assign(window, { webkitSpeechRecognition: ScriptedRecognition });

    navigator.mediaDevices.getUserMedia = async () => {
      const context = new AudioContext();
      const oscillator = context.createOscillator();
      const destination = context.createMediaStreamDestination();
      oscillator.connect(destination);
      oscillator.start();
      return destination.stream;
    };
  });
}

async function emitRecognizerEvent(page: Page, type: string, fields: object) {
  await page.getByText('Listening…').waitFor();
  await page.evaluate(
    (event) => window.recognition.dispatchEvent(Object.assign(new Event(event.type), event.fields)),
    { type, fields },
  );
}

export function emitTranscript(page: Page, transcript: string, { isFinal = true } = {}) {
  const results = [{ 0: { transcript, confidence: 1 }, length: 1, isFinal }];
  return emitRecognizerEvent(page, 'result', { resultIndex: 0, results });
}

export function emitRecognizerError(page: Page, error: string) {
  return emitRecognizerEvent(page, 'error', { error });
}

/** Installs a synthesizer with one French voice. An utterance lasts until `endUtterance`. */
export async function installSynthesizer(page: Page) {
  await page.addInitScript(() => {
    Object.assign(window, { SpeechSynthesisUtterance: Object });
    Object.assign(speechSynthesis, {
      getVoices: () => [{ voiceURI: 'french', name: 'French', lang: 'fr-FR' }],
      speak: (utterance: SpeechSynthesisUtterance) => (window.utterance = utterance),
    });
  });
}

export function getUtterance(page: Page) {
  return page.evaluate(() => ({
    text: window.utterance?.text,
    locale: window.utterance?.voice?.lang,
  }));
}

export async function endUtterance(page: Page) {
  await page.evaluate(() => window.utterance.onend?.(new Event('end') as SpeechSynthesisEvent));
}
