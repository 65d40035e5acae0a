import {
  type AudioPlayer,
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createSerialQueue } from '../../shared/createSerialQueue';
import { tryOperation } from '../tryOperation';
import { createSilentWav } from './createSilentWav';

const SILENCE_DURATION_S = 30;

/** Ducks other apps' audio. Calls run in order, and resolve to false when the system refuses. */
interface AudioFocus {
  prepare(): Promise<boolean>;
  /** Refused during a phone call. */
  acquire(): Promise<boolean>;
  /** Refused on iOS while audio is draining. */
  release(): Promise<boolean>;
}

/** expo-speech never requests audio focus on Android; expo-audio does so only while a player plays. */
function createSilentPlayer(): AudioPlayer {
  // A development build would load a bundled asset from Metro, which fails in airplane mode.
  const file = new File(Paths.cache, 'silence.wav');
  file.write(createSilentWav(SILENCE_DURATION_S));
  const player = createAudioPlayer({ uri: file.uri });
  player.loop = true;
  return player;
}

export function createAudioFocus(): AudioFocus {
  const enqueueOperation = createSerialQueue();
  let silentPlayer: AudioPlayer | null = null;

  async function configureAudio(): Promise<void> {
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'duckOthers',
    });
    if (Platform.OS === 'android') silentPlayer ??= createSilentPlayer();
  }

  async function activateAudio(): Promise<void> {
    await setIsAudioActiveAsync(true);
    await silentPlayer?.seekTo(0);
    silentPlayer?.play();
  }

  /** Also pauses the silent player. Pausing it directly leaks focus if playback has not begun. */
  function deactivateAudio(): Promise<void> {
    return setIsAudioActiveAsync(false);
  }

  return {
    prepare: () => enqueueOperation(() => tryOperation(configureAudio)),
    acquire: () => enqueueOperation(() => tryOperation(activateAudio)),
    release: () => enqueueOperation(() => tryOperation(deactivateAudio)),
  };
}
