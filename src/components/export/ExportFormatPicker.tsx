import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SheetHeader } from '@/components/ui/SheetHeader';
import { StatusPanel } from '@/components/ui/StatusPanel';
import { useVaultCounts } from '@/hooks/saves/useVaultCounts';
import type { ExportSelection } from '@/services/export/exportSaves';
import { EXPORT_FORMATS, type ExportFormat } from '@/services/export/exportTypes';

import { FORMAT_STYLES } from './formatStyles';

interface ExportFormatPickerProps {
  saveIds: ExportSelection;
  onSelect: (format: ExportFormat) => void;
}

export const ExportFormatPicker = ({
  saveIds,
  onSelect,
}: ExportFormatPickerProps): ReactElement => {
  const { t } = useTranslation();
  const { data: vaultCounts } = useVaultCounts();
  const saveCount = saveIds === 'all' ? vaultCounts?.saveCount : saveIds.length;
  const archivedCount = saveIds === 'all' ? vaultCounts?.archivedSaveCount : undefined;

  if (saveCount === 0) {
    return (
      <StatusPanel
        icon="share"
        title={t('exporting.emptyTitle')}
        message={t('exporting.emptyMessage')}
      />
    );
  }

  const title = saveCount
    ? t('exporting.title', { count: saveCount })
    : t('exporting.titleWithoutCount');
  const message = archivedCount
    ? t('exporting.includesArchived', { count: archivedCount })
    : undefined;

  return (
    <View className="gap-2">
      <SheetHeader title={title} message={message} />
      <RowGroup>
        {EXPORT_FORMATS.map(format => (
          <ListRow
            key={format}
            title={t(`exporting.format.${format}.title`)}
            subtitle={t(`exporting.format.${format}.subtitle`)}
            leading={<IconTile {...FORMAT_STYLES[format]} size={44} />}
            onPress={() => onSelect(format)}
          />
        ))}
      </RowGroup>
    </View>
  );
};
