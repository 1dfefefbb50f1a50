import { Platform } from 'react-native';

import { deviceDictation } from '../../src/services/dictation/device';
import {
  buildErrorEvent,
  buildResultEvent,
  emitEvents,
  nativeRecognizer,
  resetNativeRecognizer,
  type NativeEvent,
} from './nativeRecognizer';

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: jest.requireActual('./nativeRecognizer').nativeRecognizer,
}));

// The sequences follow ExpoSpeechRecognizer.swift and ExpoSpeechService.kt.
const isIos = Platform.OS === 'ios';
const RUN_START: NativeEvent[] = isIos ? [['start'], ['audiostart']] : [['audiostart'], ['start']];
const RUN_END: NativeEvent[] = [['audioend'], ['end']];

const buildInterim = (transcript: string) => buildResultEvent(transcript, false);
const buildFinal = (transcript: string | null) => buildResultEvent(transcript, true);

interface EventSequence {
  system: string;
  version: number | string;
  isContinuous: boolean;
  eventsBeforeStop: NativeEvent[];
  eventsAfterStop: NativeEvent[];
}

const IOS_SEQUENCES: EventSequence[] = [
  {
    system: 'iOS 17',
    version: '17.5',
    isContinuous: true,
    eventsBeforeStop: [buildInterim('I need a taxi'), buildInterim('I need a taxi to the air')],
    eventsAfterStop: [buildFinal('I need a taxi to the airport'), ...RUN_END],
  },
  {
    system: 'iOS 18',
    version: '18.0',
    isContinuous: true,
    eventsBeforeStop: [buildInterim('I need'), buildFinal('I need a taxi'), buildInterim(' to')],
    eventsAfterStop: [buildFinal(' to the airport'), buildFinal(null), ...RUN_END],
  },
];

const ANDROID_SEQUENCES: EventSequence[] = [
  {
    system: 'Android 12',
    version: 31,
    isContinuous: false,
    eventsBeforeStop: [
      ...[buildInterim('I need'), buildFinal('I need a taxi'), ...RUN_END],
      ...[...RUN_START, buildErrorEvent('speech-timeout'), ...RUN_END],
      ...[...RUN_START, buildInterim('to the')],
    ],
    eventsAfterStop: [['speechend'], buildFinal('to the airport'), ...RUN_END],
  },
  {
    system: 'Android 13',
    version: 33,
    isContinuous: true,
    eventsBeforeStop: [buildInterim('I need'), buildFinal('I need a taxi'), buildInterim(' to')],
    eventsAfterStop: [buildFinal(' to the airport'), ...RUN_END, ...RUN_END],
  },
  {
    system: 'Android 14 that answers Stop with a client error',
    version: 34,
    isContinuous: true,
    eventsBeforeStop: [buildFinal('I need a taxi'), ['nomatch'], buildInterim(' to the airport')],
    eventsAfterStop: [buildErrorEvent('client'), ...RUN_END],
  },
];

function startSession(startEvents = RUN_START) {
  const listener = {
    onInterimText: jest.fn(),
    onSegment: jest.fn(),
    onLevel: jest.fn(),
    onEnd: jest.fn(),
  };
  const session = deviceDictation.startSession('en-GB', listener);
  emitEvents(...startEvents);
  return { session, listener, getTranscript: () => listener.onSegment.mock.calls.join(' ') };
}

beforeEach(() => {
  jest.useFakeTimers();
  resetNativeRecognizer();
});

afterEach(() => jest.clearAllTimers());

describe.each(isIos ? IOS_SEQUENCES : ANDROID_SEQUENCES)('$system', (sequence) => {
  beforeEach(() => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(sequence.version));

  function replaySequence() {
    const started = startSession();
    emitEvents(...sequence.eventsBeforeStop);
    started.session.stop();
    emitEvents(...sequence.eventsAfterStop);
    return started;
  }

  test('the words before and after a pause are each delivered once', () => {
    expect(replaySequence().getTranscript()).toBe('I need a taxi to the airport');
  });

  test('Stop ends the session once, without a failure', () => {
    expect(replaySequence().listener.onEnd.mock.calls).toEqual([[null]]);
  });

  test('continuous mode is requested only where it exists', () => {
    startSession();
    expect(nativeRecognizer.start).toHaveBeenCalledWith(
      expect.objectContaining({ lang: 'en-GB', continuous: sequence.isContinuous }),
    );
  });
});

describe('failures', () => {
  test.each([
    ['not-allowed', 'permission_denied'],
    ['service-not-allowed', 'recognizer_unavailable'],
    ['language-not-supported', 'unsupported_language'],
    ['network', 'network'],
    ['audio-capture', 'interrupted'],
    ['busy', 'interrupted'],
  ])('the error %s ends the session as %s without an end event', (errorCode, expectedFailure) => {
    const { listener } = startSession([buildErrorEvent(errorCode)]);
    expect(listener.onEnd.mock.calls).toEqual([[expectedFailure]]);
    expect(nativeRecognizer.abort).toHaveBeenCalled();
  });

  test('a phone call keeps the unfinished words', () => {
    const { getTranscript } = startSession();
    emitEvents(buildInterim('I need a'), buildErrorEvent('interrupted'), ...RUN_END);
    expect(getTranscript()).toBe('I need a');
  });

  test('a first run without speech ends as no_speech', () => {
    const { listener } = startSession();
    emitEvents(['nomatch'], buildErrorEvent('no-speech'), ...RUN_END);
    expect(listener.onEnd.mock.calls).toEqual([['no_speech']]);
  });

  test('the recognizer is not restarted after three silent runs', () => {
    const { listener } = startSession();
    const silentRun = [...RUN_START, buildErrorEvent('no-speech'), ...RUN_END];
    emitEvents(buildFinal('Hello'), ...RUN_END, ...silentRun, ...silentRun, ...silentRun);
    expect(nativeRecognizer.start).toHaveBeenCalledTimes(4);
    expect(listener.onEnd).toHaveBeenCalledWith('no_speech');
  });

  test('20 seconds of silence release the microphone', () => {
    startSession();
    jest.advanceTimersByTime(20_000);
    expect(nativeRecognizer.abort).toHaveBeenCalled();
  });

  test('Stop keeps the interim text when no final result arrives', () => {
    const { session, getTranscript } = startSession();
    emitEvents(buildInterim('I need a taxi'));
    session.stop();
    jest.advanceTimersByTime(2_000);
    expect(getTranscript()).toBe('I need a taxi');
  });
});

describe('cancelling', () => {
  const ABORT_EVENTS = [buildErrorEvent('aborted'), ...RUN_END];

  test('a cancelled session reports nothing more', () => {
    const { session, listener } = startSession();
    session.cancel();
    emitEvents(buildFinal('late words'), ...ABORT_EVENTS);
    jest.runAllTimers();
    expect([...listener.onSegment.mock.calls, ...listener.onEnd.mock.calls]).toEqual([]);
  });

  test('the late events of a cancelled session do not end the next one', () => {
    startSession().session.cancel();
    const { listener } = startSession([...ABORT_EVENTS, ...RUN_START]);
    expect(listener.onEnd).not.toHaveBeenCalled();
  });

  test('the audio session is deactivated on iOS only', () => {
    startSession().session.cancel();
    emitEvents(...ABORT_EVENTS);
    expect(nativeRecognizer.setAudioSessionActiveIOS).toHaveBeenCalledTimes(isIos ? 1 : 0);
  });
});

test('native volumes from -2 to 10 become levels from 0 to 1', () => {
  const { listener } = startSession();
  emitEvents(...[-2, 5, 10].map((value): NativeEvent => ['volumechange', { value }]));
  expect(listener.onLevel.mock.calls).toEqual([[0], [0.5], [1]]);
});

describe('device support', () => {
  test('locales are read from the default recognition service', async () => {
    nativeRecognizer.getSupportedLocales.mockResolvedValue({ locales: ['fr-FR'] });
    expect(await deviceDictation.getSupportedLocales()).toEqual(['fr-FR']);
    expect(nativeRecognizer.getSupportedLocales).toHaveBeenCalledWith({
      androidRecognitionServicePackage: 'com.google.android.tts',
    });
  });

  test('an empty locale list means unknown', async () => {
    nativeRecognizer.getSupportedLocales.mockResolvedValue({ locales: [] });
    expect(await deviceDictation.getSupportedLocales()).toBeNull();
  });

  test('a rejected locale query means unknown', async () => {
    nativeRecognizer.getSupportedLocales.mockRejectedValue(new Error('error_14'));
    expect(await deviceDictation.getSupportedLocales()).toBeNull();
  });

  test('only Android reports a missing recognizer in advance', () => {
    nativeRecognizer.isRecognitionAvailable.mockReturnValue(false);
    expect(deviceDictation.hasRecognizer()).toBe(isIos);
  });

  test('reading the permission shows no prompt', async () => {
    nativeRecognizer.getPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await deviceDictation.hasPermission()).toBe(false);
    expect(nativeRecognizer.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});
