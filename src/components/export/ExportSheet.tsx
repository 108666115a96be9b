import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FileTaskSheet } from '@/components/transfer/FileTaskSheet';
import { useExportSaves } from '@/hooks/export/useExportSaves';
import type { ExportSelection } from '@/services/export/exportSaves';
import type { ExportFormat } from '@/services/export/exportTypes';

import { ExportFormatPicker } from './ExportFormatPicker';
import { FORMAT_STYLES } from './formatStyles';

interface ExportSheetProps {
  saveIds: ExportSelection;
  onClose: () => void;
  /** Called after `onClose`, if a file was exported. */
  onDone?: () => void;
}

export const ExportSheet = ({ saveIds, onClose, onDone }: ExportSheetProps): ReactElement => {
  const { t } = useTranslation();
  const exportTask = useExportSaves(saveIds);
  const [selectedFormat, setSelectedFormat] = useState<ExportFormat>('markdown');

  return (
    <FileTaskSheet
      task={exportTask}
      {...FORMAT_STYLES[selectedFormat]}
      progressTitle={t('exporting.progressTitle')}
      summaryTitle={t('exporting.summaryTitle')}
      onClose={onClose}
      onDone={onDone}
      renderReview={startExport => (
        <ExportFormatPicker
          saveIds={saveIds}
          onSelect={format => {
            setSelectedFormat(format);
            startExport(format);
          }}
        />
      )}
    />
  );
};
