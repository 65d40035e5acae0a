import { Platform } from 'react-native';

import {
  appState,
  audio,
  createGuidanceAdapters,
  createManualClock,
  flushPromises,
  location,
} from '../testing/guidanceDoubles';

let clock;
let speechOutput;

beforeEach(async () => {
  jest.useFakeTimers();
  clock = createManualClock();
  ({ speechOutput } = createGuidanceAdapters(clock));
  await speechOutput.startSession();
});

afterEach(() => jest.useRealTimers());

async function speakText(text, language = 'en') {
  speechOutput.speakText(text, language);
  await flushPromises();
}

async function finishSpeech() {
  audio.finishSpeech();
  await flushPromises();
}

async function checkHealthAfter(durationMs) {
  clock.advanceTime(durationMs);
  const health = speechOutput.checkHealth();
  await flushPromises();
  return health;
}

const listAudibleTexts = () => audio.audibleUtterances.map(({ text }) => text);

describe('ducking', () => {
  it('leaves music alone until there is something to say', () => {
    expect(audio.isMusicDucked()).toBe(false);
  });

  it('lowers music for the length of each utterance', async () => {
    for (const text of ['Turn left', 'Turn right']) {
      await speakText(text);
      expect(audio.audibleUtterances.at(-1)).toMatchObject({ text, wasMusicDucked: true });

      await finishSpeech();
      expect(audio.isMusicDucked()).toBe(false);
    }
  });

  it('restores music after a canceled utterance', async () => {
    await speakText('Turn left');

    speechOutput.cancelSpeech();
    await flushPromises();

    expect(audio.isMusicDucked()).toBe(false);
  });

  it('neither speaks nor ducks when canceled before audio focus arrives', async () => {
    speechOutput.speakText('Turn left', 'en');
    speechOutput.cancelSpeech();
    await flushPromises();

    expect(listAudibleTexts()).toEqual([]);
    expect(audio.isMusicDucked()).toBe(false);
  });

  it('keeps music low for an utterance that directly follows a cancellation', async () => {
    await speakText('Turn left');

    speechOutput.cancelSpeech();
    await speakText('Off route');

    expect(listAudibleTexts()).toEqual(['Turn left', 'Off route']);
    expect(audio.isMusicDucked()).toBe(true);
  });

  it('restores music after a failed utterance', async () => {
    await speakText('Turn left');

    audio.queuedUtterances.pop().onError(new Error('No voice data'));
    await flushPromises();

    expect(audio.isMusicDucked()).toBe(false);
  });

  it('retries a refused release on the next fix', async () => {
    await speakText('Turn left');
    audio.isDraining = true;
    await finishSpeech();
    audio.isDraining = false;

    await checkHealthAfter(1000);

    expect(audio.isMusicDucked()).toBe(false);
  });

  it('restores music that the end of a phone call has lowered', async () => {
    audio.isInCall = true;
    await speakText('Turn left');
    await finishSpeech();
    audio.endPhoneCall();

    await checkHealthAfter(10_000);

    expect(audio.isMusicDucked()).toBe(false);
  });
});

describe('speech', () => {
  it('is heard over lowered music with the screen locked and the silent switch on', async () => {
    audio.isSilentSwitchOn = true;
    location.registeredTask = { name: 'guidance' };
    appState.setState('background');

    await speakText('Turn left');

    expect(audio.audibleUtterances).toMatchObject([{ text: 'Turn left', wasMusicDucked: true }]);
  });

  it('names the language in the form that the platform understands', async () => {
    await speakText('Sla linksaf', 'nl');

    expect(audio.audibleUtterances[0].language).toBe(Platform.OS === 'ios' ? 'nl-NL' : 'nl');
  });

  it('drops a waiting utterance for a newer one', async () => {
    await speakText('Start');
    await speakText('In 50 meters, turn left');
    await speakText('Turn left');

    await finishSpeech();

    expect(listAudibleTexts()).toEqual(['Start', 'Turn left']);
  });

  it('keeps an essential utterance that waits', async () => {
    await speakText('Start');
    speechOutput.speakText('Caution: ford', 'en', { isEssential: true });
    await speakText('Turn left');

    await finishSpeech();
    await finishSpeech();

    expect(listAudibleTexts()).toEqual(['Start', 'Caution: ford', 'Turn left']);
  });

  it('is reported as working during a long utterance', async () => {
    await speakText('Turn left');

    expect(await checkHealthAfter(10_000)).toBe('working');
  });

  it('is reported as unresponsive after two errors in a row', async () => {
    for (const text of ['Turn left', 'Turn right']) {
      await speakText(text);
      audio.queuedUtterances.pop().onError(new Error('No voice data'));
    }

    expect(speechOutput.checkHealth()).toBe('unresponsive');
  });
});

describe('an engine that never calls back', () => {
  beforeEach(async () => {
    audio.isEngineDead = true;
    await speakText('Turn left');
  });

  it('restores music at the first fix after the timeout', async () => {
    await checkHealthAfter(20_000);

    expect(audio.isMusicDucked()).toBe(false);
  });

  it('is reported as unresponsive 5 s into the first utterance', async () => {
    expect(await checkHealthAfter(5000)).toBe('unresponsive');
  });

  it('does not keep the session from ending', async () => {
    const ending = speechOutput.endSession();

    clock.advanceTime(20_000);
    await jest.advanceTimersByTimeAsync(500);

    await expect(ending).resolves.toBeUndefined();
  });

  it('does not keep a new session from starting', async () => {
    await expect(speechOutput.startSession()).resolves.toBeUndefined();
  });
});

describe('ending the session', () => {
  it('lets the last utterance finish, then leaves no audio focus or timer', async () => {
    await speakText('You have arrived');
    const ending = speechOutput.endSession();
    expect(audio.queuedUtterances).toHaveLength(1);

    await finishSpeech();
    await ending;

    expect(audio.isMusicDucked()).toBe(false);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('retries a refused release although no more fixes arrive', async () => {
    await speakText('You have arrived');
    void speechOutput.endSession();
    audio.isDraining = true;
    await finishSpeech();
    audio.isDraining = false;

    await jest.advanceTimersByTimeAsync(500);

    expect(audio.isMusicDucked()).toBe(false);
  });
});
