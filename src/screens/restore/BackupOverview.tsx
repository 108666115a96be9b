import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountRow } from '@/components/transfer/CountRow';
import { FileRow } from '@/components/transfer/FileRow';
import { FILE_STYLES } from '@/components/transfer/fileStyles';
import { MissingFilesBanner } from '@/components/transfer/MissingFilesBanner';
import { RowGroup } from '@/components/ui/RowGroup';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { StagedBackup } from '@/services/backup/readBackup';

export const BackupOverview = ({ backup }: { backup: StagedBackup }): ReactElement => {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatFileSize } = useFormatters();
  const { createdAt, tables, files, fileBytes } = backup;
  const counts = {
    saveCount: tables.save.length,
    topicCount: tables.topic.length,
    attachmentCount: tables.attachment.length,
  };

  return (
    <>
      <RowGroup>
        <FileRow
          {...FILE_STYLES.backup}
          title={t('transfer.restore.backupTitle', { date: formatDate(createdAt) })}
          subtitle={`${formatTime(createdAt)} · ${formatFileSize(fileBytes)}`}
        />
        <CountRow counts={counts} />
      </RowGroup>
      <MissingFilesBanner count={counts.attachmentCount - files.length} />
    </>
  );
};
