import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Banner } from '@/components/ui/Banner';
import { SheetHeader } from '@/components/ui/SheetHeader';
import { useServices } from '@/context/ServicesContext';
import { useUpdateAppState } from '@/hooks/app/useUpdateAppState';
import { useCreateBackup } from '@/hooks/transfer/transferTasks';

import { ContentCountCard } from './ContentCountCard';
import { FILE_STYLES } from './fileStyles';
import { FileTaskSheet } from './FileTaskSheet';
import { MissingFilesBanner } from './MissingFilesBanner';

export const BackupSheet = ({ onClose }: { onClose: () => void }): ReactElement => {
  const { t } = useTranslation();
  const { clock } = useServices();
  const task = useCreateBackup();
  const updateAppState = useUpdateAppState();

  return (
    <FileTaskSheet
      {...FILE_STYLES.backup}
      task={task}
      progressTitle={t('transfer.backup.progressTitle')}
      summaryTitle={t('transfer.backup.summaryTitle')}
      onShareMenuClosed={() => updateAppState({ lastBackupAt: clock.getTime() })}
      onClose={onClose}
      renderSummaryDetails={file => <MissingFilesBanner count={file.missingAttachmentCount} />}
      renderReview={start => (
        <View className="gap-3">
          <SheetHeader title={t('transfer.backup.title')} message={t('transfer.backup.message')} />
          <ContentCountCard />
          <Banner
            {...FILE_STYLES.backup}
            title={t('transfer.backup.adviceTitle')}
            message={t('transfer.backup.adviceMessage')}
          />
          <ActionButton
            label={t('transfer.backup.create')}
            onPress={() => start(t('transfer.backup.fileName'))}
          />
        </View>
      )}
    />
  );
};
