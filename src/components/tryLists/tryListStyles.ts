import type { ColorName, Tone } from '@/constants/theme';
import type { Outcome, TryListStatus } from '@/types/tryList';
import type { IconName } from '@/types/ui';

interface IconStyle {
  tone: Tone;
  icon: IconName;
}

export const STATUS_STYLES: Record<TryListStatus, IconStyle> = {
  Active: { tone: 'primary', icon: 'flask' },
  Paused: { tone: 'warning', icon: 'pause-circle' },
  Completed: { tone: 'success', icon: 'checkmark-circle' },
};

export const OUTCOME_STYLES: Record<Outcome, IconStyle & { barColor: ColorName }> = {
  Planned: { tone: 'muted', icon: 'ellipse-outline', barColor: 'border' },
  Tried: { tone: 'primary', icon: 'flask', barColor: 'primary' },
  Worked: { tone: 'success', icon: 'checkmark-circle', barColor: 'success' },
  DidntWork: { tone: 'danger', icon: 'close-circle', barColor: 'danger' },
  Skipped: { tone: 'muted', icon: 'play-skip-forward', barColor: 'textMuted' },
};

/** The order of the progress bar's segments and of its legend. */
export const SEGMENT_ORDER: readonly Outcome[] = [
  'Worked',
  'Tried',
  'DidntWork',
  'Skipped',
  'Planned',
];
