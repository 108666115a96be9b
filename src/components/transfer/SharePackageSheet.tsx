import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Banner } from '@/components/ui/Banner';
import { SheetHeader } from '@/components/ui/SheetHeader';
import { useCreatePackage } from '@/hooks/transfer/transferTasks';

import { ContentCountCard } from './ContentCountCard';
import { FILE_STYLES } from './fileStyles';
import { FileTaskSheet } from './FileTaskSheet';
import { MissingFilesBanner } from './MissingFilesBanner';

interface SharePackageSheetProps {
  saveIds: readonly string[];
  onClose: () => void;
  /** Called after `onClose`, if the package was created. */
  onDone?: () => void;
}

export const SharePackageSheet = ({
  saveIds,
  ...handlers
}: SharePackageSheetProps): ReactElement => {
  const { t } = useTranslation();
  const task = useCreatePackage();
  const groupName = t('transfer.package.fileName', {
    saves: t('saves.count', { count: saveIds.length }),
  });

  return (
    <FileTaskSheet
      {...FILE_STYLES.package}
      {...handlers}
      task={task}
      progressTitle={t('transfer.package.progressTitle')}
      summaryTitle={t('transfer.package.summaryTitle')}
      renderSummaryDetails={file => <MissingFilesBanner count={file.missingAttachmentCount} />}
      renderReview={start => (
        <View className="gap-3">
          <SheetHeader
            title={t('transfer.package.title')}
            message={t('transfer.package.message')}
          />
          <ContentCountCard saveIds={saveIds} />
          <Banner
            tone="violet"
            icon="eye"
            title={t('transfer.package.includedTitle')}
            message={t('transfer.package.includedMessage')}
          />
          <ActionButton
            label={t('transfer.package.create')}
            icon="share-outline"
            onPress={() => start({ saveIds, groupName })}
          />
        </View>
      )}
    />
  );
};
