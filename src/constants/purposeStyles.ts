import type { Purpose } from '@/types/save';
import type { IconName } from '@/types/ui';

import type { Tone } from './theme';

interface PurposeStyle {
  tone: Tone;
  icon: IconName;
  outlineIcon: IconName;
}

export const PURPOSE_STYLES: Record<Purpose, PurposeStyle> = {
  Learn: { tone: 'primary', icon: 'school', outlineIcon: 'school-outline' },
  Try: { tone: 'success', icon: 'flask', outlineIcon: 'flask-outline' },
  Reference: { tone: 'violet', icon: 'library', outlineIcon: 'library-outline' },
  Inspiration: { tone: 'warning', icon: 'bulb', outlineIcon: 'bulb-outline' },
  Fun: { tone: 'pink', icon: 'happy', outlineIcon: 'happy-outline' },
};
