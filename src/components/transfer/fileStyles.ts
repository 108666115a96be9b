import type { Tone } from '@/constants/theme';
import type { IconName } from '@/types/ui';

export interface FileStyle {
  icon: IconName;
  tone: Tone;
}

export const FILE_STYLES = {
  package: { icon: 'cube', tone: 'violet' },
  backup: { icon: 'shield-checkmark', tone: 'success' },
  bookmarks: { icon: 'bookmark', tone: 'warning' },
} as const satisfies Record<string, FileStyle>;
