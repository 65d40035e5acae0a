import type { ColorRole } from './palette';

export type Tone = 'neutral' | 'action' | 'selection' | 'caution' | 'error';

/** A foreground and its tinted background, with a contrast of at least 4.5. */
export const TONE_COLORS: Record<Tone, { foreground: ColorRole; background: ColorRole }> = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  action: { foreground: 'action', background: 'actionTint' },
  selection: { foreground: 'selection', background: 'selectionTint' },
  caution: { foreground: 'caution', background: 'cautionTint' },
  error: { foreground: 'error', background: 'errorTint' },
};
