import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FileTaskSheet } from '@/components/transfer/FileTaskSheet';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SheetHeader } from '@/components/ui/SheetHeader';
import type { Tone } from '@/constants/theme';
import { useExportSaves } from '@/hooks/export/useExportSaves';
import { useVaultCounts } from '@/hooks/saves/useVaultCounts';
import type { ExportSelection } from '@/services/export/exportSaves';
import { EXPORT_FORMATS, type ExportFormat } from '@/services/export/exportTypes';
import type { IconName } from '@/types/ui';

const FORMAT_STYLES: Record<ExportFormat, { icon: IconName; tone: Tone }> = {
  markdown: { icon: 'document-text', tone: 'primary' },
  csv: { icon: 'grid', tone: 'success' },
  html: { icon: 'bookmark', tone: 'warning' },
};

const AllSavesHeader = (): ReactElement => {
  const { t } = useTranslation();
  const { data: counts } = useVaultCounts();
  if (!counts) return <SheetHeader title={t('exporting.titleWithoutCount')} />;

  const archivedMessage = t('exporting.includesArchived', { count: counts.archivedSaveCount });
  return (
    <SheetHeader
      title={t('exporting.title', { count: counts.saveCount })}
      message={counts.archivedSaveCount > 0 ? archivedMessage : undefined}
    />
  );
};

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
        <View className="gap-2">
          {saveIds === 'all' ? (
            <AllSavesHeader />
          ) : (
            <SheetHeader title={t('exporting.title', { count: saveIds.length })} />
          )}
          <RowGroup>
            {EXPORT_FORMATS.map(format => (
              <ListRow
                key={format}
                title={t(`exporting.format.${format}.title`)}
                subtitle={t(`exporting.format.${format}.subtitle`)}
                leading={<IconTile {...FORMAT_STYLES[format]} size={44} />}
                onPress={() => {
                  setSelectedFormat(format);
                  startExport(format);
                }}
              />
            ))}
          </RowGroup>
        </View>
      )}
    />
  );
};
