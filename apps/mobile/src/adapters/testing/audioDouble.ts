import { Platform } from 'react-native';

import { appState } from './appStateDouble';
import { location } from './locationDouble';

const isAndroid = Platform.OS === 'android';

function createState() {
  return {
    mode: {},
    /** iOS: the audio session is active. Android: players may play. */
    isActive: isAndroid,
    /** Android only. */
    hasFocus: false,
    isInCall: false,
    isSilentSwitchOn: false,
    /** iOS only: deactivation rejects. */
    isDraining: false,
    /** The engine accepts utterances, and never speaks or calls back. */
    isEngineDead: false,
    queuedUtterances: [],
    /** `{ text, language, wasMusicDucked }` of each utterance that the user could hear. */
    audibleUtterances: [],
  };
}

/** The phone's audio system, with music playing in another app. */
export const audio = {
  ...createState(),
  resetState: () => Object.assign(audio, createState()),

  isMusicDucked() {
    if (audio.mode.interruptionMode !== 'duckOthers') return false;
    if (!isAndroid) return audio.isActive;
    return audio.hasFocus && (appState.isActive() || audio.mode.shouldPlayInBackground === true);
  },

  /** Lets the engine reach the end of what it is saying. */
  finishSpeech() {
    for (const { onDone } of audio.queuedUtterances.splice(0)) onDone?.();
  },

  /** iOS reactivates the session; Android grants a focus request that the call delayed. */
  endPhoneCall() {
    Object.assign(audio, { isInCall: false, isActive: true, hasFocus: true });
  },
};

function isSpeechAudible() {
  if (isAndroid) return true;
  const { playsInSilentMode, shouldPlayInBackground } = audio.mode;
  return (
    (!audio.isSilentSwitchOn || playsInSilentMode) &&
    (appState.isActive() || (playsInSilentMode && shouldPlayInBackground))
  );
}

export const expoAudio = {
  async setAudioModeAsync(mode) {
    if (!isAndroid && !mode.playsInSilentMode && mode.interruptionMode === 'duckOthers') {
      throw new Error('duckOthers requires playsInSilentMode');
    }
    audio.mode = mode;
  },

  async setIsAudioActiveAsync(isActive) {
    if (!isAndroid && (isActive ? audio.isInCall : audio.isDraining)) {
      throw new Error(`The audio session refused isActive ${isActive}`);
    }
    audio.isActive = isActive;
    if (!isActive) audio.hasFocus = false;
  },

  createAudioPlayer: ({ uri }) => ({
    seekTo: async () => {},
    play() {
      // In the background, Android grants focus only to an app with a foreground service.
      if (!appState.isActive() && !location.registeredTask) return;
      if (audio.isActive && uri.startsWith('file://')) audio.hasFocus = true;
    },
  }),
};

export const expoSpeech = {
  getAvailableVoicesAsync: () => (audio.isEngineDead ? new Promise(() => {}) : Promise.resolve([])),

  speak(text, options) {
    if (audio.isEngineDead) return;
    audio.queuedUtterances.push(options);
    options.onStart?.();
    const language = isAndroid && options.language.includes('-') ? 'device' : options.language;
    if (isSpeechAudible()) {
      audio.audibleUtterances.push({ text, language, wasMusicDucked: audio.isMusicDucked() });
    }
  },

  async stop() {
    const stoppedUtterances = audio.queuedUtterances.splice(0);
    await Promise.resolve();
    for (const { onStopped } of stoppedUtterances) onStopped?.();
  },
};
