import { deviceDictation } from '../../src/services/dictation/device';
import type { Dictation } from '../../src/services/dictation/types';

const LEVEL_INTERVAL_MS = 100;
const LEVEL_GAIN = 3;

function openMicrophone(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ audio: true });
}

function closeMicrophone(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

/** The Web Speech API has no volume event. Returns the function that stops the measurement. */
async function measureLevel(onLevel: (level: number) => void): Promise<() => void> {
  const stream = await openMicrophone();
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  const intervalId = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    onLevel(Math.min(Math.max(0, ...samples) * LEVEL_GAIN, 1));
  }, LEVEL_INTERVAL_MS);
  return () => {
    clearInterval(intervalId);
    closeMicrophone(stream);
    void context.close();
  };
}

/** Uses the browser's recognizer and its microphone permission. */
export const browserDictation: Dictation = {
  ...deviceDictation,

  getSupportedLocales: async () => null,

  async hasPermission() {
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    return state === 'granted';
  },

  async requestPermission() {
    try {
      closeMicrophone(await openMicrophone());
      return true;
    } catch {
      return false;
    }
  },

  startSession(locale, listener) {
    const measurement = measureLevel(listener.onLevel);
    const stopMeasurement = () => void measurement.then((stop) => stop());
    const session = deviceDictation.startSession(locale, {
      ...listener,
      onEnd(failure) {
        stopMeasurement();
        listener.onEnd(failure);
      },
    });
    return {
      stop: () => session.stop(),
      cancel() {
        stopMeasurement();
        session.cancel();
      },
    };
  },
};
