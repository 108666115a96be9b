import type { TFunction } from 'i18next';

import type { Language } from '@/types/appState';
import type { SaveAggregate } from '@/types/save';

export const EXPORT_FORMATS = ['markdown', 'csv', 'html'] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export interface ExportedSave extends SaveAggregate {
  /** In the order of the Topics screen. */
  topicNames: string[];
}

export interface ExportLocale {
  t: TFunction;
  language: Language;
}

/** Formats saves one at a time, so that the caller can yield between batches. */
export interface ExportWriter {
  extension: string;
  mime: string;
  addSave(save: ExportedSave): void;
  getText(): string;
}
