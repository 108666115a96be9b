import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SkippedRowsSummary } from '@/components/bookmarks/SkippedRowsSummary';
import { CommitFlow } from '@/components/transfer/CommitFlow';
import { CountRow } from '@/components/transfer/CountRow';
import { FILE_STYLES } from '@/components/transfer/fileStyles';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { useServices } from '@/context/ServicesContext';
import { useCommitImport } from '@/hooks/transfer/transferTasks';
import type { ImportCounts } from '@/services/import/commitImport';

import type { ImportOverviewProps } from './ImportOverview';
import { ImportReview } from './ImportReview';
import { useDuplicateChoices } from './useDuplicateChoices';

export const ImportFlow = ({ fileName, stagedImport }: ImportOverviewProps): ReactElement => {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  const task = useCommitImport();
  const choices = useDuplicateChoices();
  const { kind, duplicates, skippedRows } = stagedImport;

  const handleImport = (): void => {
    const duplicatesToMerge = duplicates.filter(
      duplicate => choices.getChoice(duplicate) === 'merge'
    );
    task.start({ stagedImport, duplicatesToMerge }, () => systemUi.playHaptic('success'));
  };

  const renderSummaryDetails = (counts: ImportCounts): ReactElement => (
    <>
      <Card>
        <CountRow counts={{ newSaveCount: counts.addedCount, mergedCount: counts.mergedCount }} />
      </Card>
      {counts.archivedCount > 0 && (
        <Banner
          tone="muted"
          icon="archive"
          title={t('transfer.import.archivedTitle', { count: counts.archivedCount })}
          message={t('transfer.import.archivedMessage', { filter: t('filters.archived') })}
        />
      )}
      {kind === 'bookmarks' && counts.addedCount > 0 && (
        <Banner
          tone="primary"
          icon="images"
          title={t('transfer.import.previewsTitle')}
          message={t('transfer.import.previewsMessage')}
        />
      )}
      <SkippedRowsSummary skippedRows={skippedRows} />
    </>
  );

  return (
    <CommitFlow
      {...FILE_STYLES[kind]}
      task={task}
      progressTitle={t('transfer.import.progressTitle')}
      summaryTitle={t('transfer.import.summaryTitle')}
      errorTitle={t('transfer.import.errorTitle')}
      renderSummaryDetails={renderSummaryDetails}
      onRetry={handleImport}
    >
      <ImportReview
        fileName={fileName}
        stagedImport={stagedImport}
        choices={choices}
        onImport={handleImport}
      />
    </CommitFlow>
  );
};
