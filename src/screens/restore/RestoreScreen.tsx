import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CommitFlow } from '@/components/transfer/CommitFlow';
import { FILE_STYLES } from '@/components/transfer/fileStyles';
import { StagedFileLoader } from '@/components/transfer/StagedFileLoader';
import { BackButton } from '@/components/ui/BackButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useServices } from '@/context/ServicesContext';
import { useRestoreBackup } from '@/hooks/transfer/transferTasks';
import { useStagedFile } from '@/hooks/transfer/useStagedFile';
import { useStartRestore } from '@/hooks/transfer/useStartRestore';
import { stageBackup } from '@/services/backup/readBackup';
import type { ScreenProps } from '@/types/navigation';

import { BackupOverview } from './BackupOverview';
import { RestoreReview } from './RestoreReview';

export const RestoreScreen = ({ route, navigation }: ScreenProps<'Restore'>): ReactElement => {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  const { file } = route.params;
  const stagingTask = useStagedFile(file, stageBackup);
  const restoreTask = useRestoreBackup();
  const startRestore = useStartRestore();

  const handleRestored = (): void => {
    systemUi.playHaptic('success');
    // The screens below hold filters, selections and ids of the vault that was replaced.
    navigation.reset({ index: 1, routes: [{ name: 'Vault' }, route] });
  };

  return (
    <>
      <ScreenHeader title={t('transfer.restore.title')} left={<BackButton kind="close" />} />
      <StagedFileLoader
        task={stagingTask}
        file={file}
        errorTitle={t('transfer.restore.unreadableTitle')}
        onPickFile={startRestore}
      >
        {backup => (
          <CommitFlow
            {...FILE_STYLES.backup}
            task={restoreTask}
            progressTitle={t('transfer.restore.progressTitle')}
            summaryTitle={t('transfer.restore.summaryTitle')}
            errorTitle={t('transfer.restore.errorTitle')}
            renderSummaryDetails={() => <BackupOverview backup={backup} />}
            onRetry={() => restoreTask.start(backup, handleRestored)}
          >
            <RestoreReview
              backup={backup}
              onRestore={() => restoreTask.start(backup, handleRestored)}
            />
          </CommitFlow>
        )}
      </StagedFileLoader>
    </>
  );
};
