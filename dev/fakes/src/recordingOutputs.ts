import type { VoiceLanguage } from '@fernmile/contracts';
import type {
  Haptics,
  InstructionNotice,
  InstructionNotifier,
  SharedFile,
  ShareSheet,
  SpeechHealth,
  SpeechOutput,
  WakeLock,
} from '@fernmile/mobile/src/shared/ports';

export class RecordingSpeechOutput implements SpeechOutput {
  readonly utterances: { text: string; language: VoiceLanguage }[] = [];
  isSessionActive = false;
  cancelCount = 0;
  health: SpeechHealth = 'working';

  startSession(): Promise<void> {
    this.isSessionActive = true;
    return Promise.resolve();
  }

  speakText(text: string, language: VoiceLanguage): void {
    this.utterances.push({ text, language });
  }

  cancelSpeech(): void {
    this.cancelCount++;
  }

  checkHealth(): SpeechHealth {
    return this.health;
  }

  endSession(): Promise<void> {
    this.isSessionActive = false;
    return Promise.resolve();
  }
}

export class RecordingInstructionNotifier implements InstructionNotifier {
  isPermitted = true;
  /** What the lock screen shows. */
  currentNotice: InstructionNotice | null = null;

  requestPermission(): Promise<boolean> {
    return Promise.resolve(this.isPermitted);
  }

  startNotices(_routeTitle: string, notice: InstructionNotice): Promise<void> {
    this.currentNotice = notice;
    return Promise.resolve();
  }

  showNotice(notice: InstructionNotice): void {
    this.currentNotice = notice;
  }

  endNotices(): Promise<void> {
    this.currentNotice = null;
    return Promise.resolve();
  }
}

export class RecordingShareSheet implements ShareSheet {
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: SharedFile[] = [];

  shareText(message: string): Promise<void> {
    this.sharedTexts.push(message);
    return Promise.resolve();
  }

  shareFile(file: SharedFile): Promise<void> {
    this.sharedFiles.push(file);
    return Promise.resolve();
  }
}

export class RecordingWakeLock implements WakeLock {
  isHeld = false;

  acquire(): Promise<void> {
    this.isHeld = true;
    return Promise.resolve();
  }

  release(): Promise<void> {
    this.isHeld = false;
    return Promise.resolve();
  }
}

export class RecordingHaptics implements Haptics {
  readonly playedFeedback: string[] = [];

  playFeedback(feedback: string): void {
    this.playedFeedback.push(feedback);
  }
}
