import {
  type Announcement,
  composeAnnouncementText,
  composeStartText,
  isAlert,
} from '@fernmile/guidance-engine';

import type { AppContext } from '../../../shared/appContext';
import type { UtteranceOptions } from '../../../shared/ports';
import type { TogglesStore } from '../store/togglesStore';

function isWarning(announcement: Announcement): boolean {
  return announcement.announcementType === 'on_route'
    ? ['skipped', 'repeating'].includes(announcement.reason)
    : ['off_route', 'wrong_way', 'hazard'].includes(announcement.announcementType);
}

function isImminentTurn(announcement: Announcement): boolean {
  return announcement.announcementType === 'instruction' && announcement.stage === 'imminent';
}

/** Turns announcements into speech and vibration, as the user's settings allow. */
export class Announcer {
  constructor(
    private readonly context: AppContext,
    private readonly togglesStore: TogglesStore,
  ) {}

  /** Lets the user check the volume before the phone goes into a pocket. */
  announceStart(): void {
    this.speakText(composeStartText(this.context.preferencesStore.getState().voiceLanguage));
  }

  playAnnouncements(announcements: readonly Announcement[]): void {
    const { units, voiceLanguage, voiceMode, vibratesAtTurns } =
      this.context.preferencesStore.getState();
    const sentences = announcements
      .filter((announcement) => voiceMode === 'full' || isAlert(announcement))
      .map((announcement) =>
        composeAnnouncementText(announcement, { language: voiceLanguage, units }),
      );
    // A warning is given only once, so a later turn must not replace it.
    const hasWarning = announcements.some(isWarning);
    if (sentences.length > 0) this.speakText(sentences.join(' '), { isEssential: hasWarning });

    if (!vibratesAtTurns) return;
    const { haptics } = this.context.dependencies;
    if (hasWarning) haptics.playFeedback('warning');
    else if (announcements.some(isImminentTurn)) haptics.playFeedback('turn');
  }

  private speakText(text: string, options?: UtteranceOptions): void {
    if (!this.togglesStore.getState().isVoiceOn) return;
    const { dependencies, preferencesStore } = this.context;
    dependencies.speechOutput.speakText(text, preferencesStore.getState().voiceLanguage, options);
  }
}
