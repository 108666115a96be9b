import { useTranslation } from 'react-i18next';

import { type LongTask, useLongTask } from '@/hooks/data/useLongTask';
import { selectSupportedLanguage } from '@/i18n/selectSupportedLanguage';
import { exportSaves, type ExportSelection } from '@/services/export/exportSaves';
import type { ExportFormat } from '@/services/export/exportTypes';
import type { OutputFile } from '@/types/transfer';

export function useExportSaves(saveIds: ExportSelection): LongTask<ExportFormat, OutputFile> {
  const { t, i18n } = useTranslation();
  const locale = { t, language: selectSupportedLanguage([i18n.language]) };

  return useLongTask(
    (services, format, reportProgress) =>
      exportSaves(services, { saveIds, format, locale }, reportProgress),
    { isAllowedWhenLocked: true }
  );
}
