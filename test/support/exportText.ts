import { createI18n } from '@/i18n/createI18n';
import { exportSaves } from '@/services/export/exportSaves';
import type { ExportFormat } from '@/services/export/exportTypes';
import type { Language } from '@/types/appState';

import type { TestDevice } from './createTestDevice';
import { ignoreProgress } from './transferFiles';

export function buildExportRequest(format: ExportFormat, language: Language = 'en') {
  return { saveIds: 'all' as const, format, locale: { t: createI18n(language).t, language } };
}

/** Exports the whole vault, and returns the file's text with its byte order mark. */
export async function exportText(device: TestDevice, format: ExportFormat, language?: Language) {
  const { uri } = await exportSaves(device, buildExportRequest(format, language), ignoreProgress);
  return Buffer.from(await device.fileSystem.readBytes(uri)).toString();
}
