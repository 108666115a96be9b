import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountRow } from '@/components/transfer/CountRow';
import { FileRow } from '@/components/transfer/FileRow';
import { FILE_STYLES } from '@/components/transfer/fileStyles';
import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/RowGroup';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { StagedImport } from '@/services/import/stageImport';
import type { ContentCounts } from '@/types/transfer';
import { buildTopicKey } from '@/utils/text/buildTopicKey';

export interface ImportOverviewProps {
  fileName: string;
  stagedImport: StagedImport;
}

/** A bookmark file has no attachments, so its Topics are counted instead. */
function countAttachmentsOrTopics({ kind, saves }: StagedImport): Partial<ContentCounts> {
  if (kind === 'package')
    return { attachmentCount: saves.flatMap(save => save.attachments).length };

  const topicNames = new Set(saves.flatMap(save => save.topicNames));
  return { topicCount: new Set([...topicNames].map(buildTopicKey)).size };
}

export const ImportOverview = ({ fileName, stagedImport }: ImportOverviewProps): ReactElement => {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const { kind, saves, duplicates, fileBytes, repeatedLinkCount, unreadableDateCount } =
    stagedImport;
  const contentCounts = useMemo(() => countAttachmentsOrTopics(stagedImport), [stagedImport]);
  const duplicateCount = duplicates.length;
  const newSaveCount = saves.length - duplicateCount;

  return (
    <View className="gap-3">
      <RowGroup>
        <FileRow
          {...FILE_STYLES[kind]}
          title={fileName}
          subtitle={`${t(`transfer.import.kind.${kind}`)} · ${formatFileSize(fileBytes)}`}
        />
        <CountRow counts={{ newSaveCount, duplicateCount, ...contentCounts }} />
      </RowGroup>
      <Banner
        tone="success"
        icon="shield-checkmark"
        title={t('transfer.import.safeTitle')}
        message={t('transfer.import.safeMessage')}
      />
      {repeatedLinkCount > 0 && (
        <Banner
          tone="primary"
          icon="git-merge"
          title={t('transfer.import.repeatedTitle', { count: repeatedLinkCount })}
          message={t('transfer.import.repeatedMessage')}
        />
      )}
      {unreadableDateCount > 0 && (
        <Banner
          tone="warning"
          icon="calendar"
          title={t('transfer.import.unreadableDateTitle', { count: unreadableDateCount })}
          message={t('transfer.import.unreadableDateMessage')}
        />
      )}
    </View>
  );
};
