import type { VoiceLanguage } from '@fernmile/contracts';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAppContext } from '../../../shared/appContext';
import { type Choice, SwitchRow } from '../../../shared/components';
import type { Preferences } from '../../../shared/store/preferencesStore';
import { ChoiceRow, SettingsGroup } from './SettingsRows';

const LANGUAGE_CHOICES: Choice<VoiceLanguage>[] = [
  { value: 'en', label: 'English' },
  { value: 'nl', label: 'Nederlands' },
  { value: 'fr', label: 'Français' },
  { value: 'de', label: 'Deutsch' },
];

const VOICE_MODE_CHOICES: Choice<Preferences['voiceMode']>[] = [
  { value: 'full', label: 'Every turn', description: 'Turns, hazards and off-route warnings' },
  {
    value: 'alerts',
    label: 'Alerts only',
    description: 'Hazards and off-route warnings, but no turns',
  },
];

export function NavigationGroup(): ReactNode {
  const { preferencesStore } = useAppContext();
  const preferences = useStore(preferencesStore);

  function changePreferences(changes: Partial<Preferences>): void {
    preferencesStore.setState(changes);
  }

  return (
    <SettingsGroup title="Navigation">
      <ChoiceRow
        icon="translate"
        title="Voice language"
        choices={LANGUAGE_CHOICES}
        selectedValue={preferences.voiceLanguage}
        onSelect={(voiceLanguage) => changePreferences({ voiceLanguage })}
      />
      <ChoiceRow
        icon="volume-high"
        title="Spoken guidance"
        choices={VOICE_MODE_CHOICES}
        selectedValue={preferences.voiceMode}
        onSelect={(voiceMode) => changePreferences({ voiceMode })}
      />
      <SwitchRow
        icon="vibrate"
        title="Vibrate at turns"
        isOn={preferences.vibratesAtTurns}
        onChange={(vibratesAtTurns) => changePreferences({ vibratesAtTurns })}
      />
      <SwitchRow
        icon="cellphone"
        title="Keep screen on"
        description="While navigating"
        isOn={preferences.keepsScreenOn}
        onChange={(keepsScreenOn) => changePreferences({ keepsScreenOn })}
      />
    </SettingsGroup>
  );
}
