import type { Tone } from '@/constants/theme';
import type { ExportFormat } from '@/services/export/exportTypes';
import type { IconName } from '@/types/ui';

export const FORMAT_STYLES: Record<ExportFormat, { icon: IconName; tone: Tone }> = {
  markdown: { icon: 'document-text', tone: 'primary' },
  csv: { icon: 'grid', tone: 'success' },
  html: { icon: 'bookmark', tone: 'warning' },
};
