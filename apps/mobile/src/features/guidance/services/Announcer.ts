import {
  type Announcement,
  composeAnnouncementText,
  composeStartText,
  isAlert,
} from '@fernmile/guidance-engine';

import type { AppContext } from '../../../shared/appContext';
import type { TogglesStore } from '../store/togglesStore';

function isWarning({ announcementType }: Announcement): boolean {
  return (
    announcementType === 'off_route' ||
    announcementType === 'wrong_way' ||
    announcementType === 'hazard'
  );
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
    if (sentences.length > 0) this.speakText(sentences.join(' '));

    if (!vibratesAtTurns) return;
    const { haptics } = this.context.dependencies;
    if (announcements.some(isWarning)) haptics.playFeedback('warning');
    else if (announcements.some(isImminentTurn)) haptics.playFeedback('turn');
  }

  private speakText(text: string): void {
    if (!this.togglesStore.getState().isVoiceOn) return;
    const { dependencies, preferencesStore } = this.context;
    dependencies.speechOutput.speakText(text, preferencesStore.getState().voiceLanguage);
  }
}
