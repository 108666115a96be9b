import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StagedFileLoader } from '@/components/transfer/StagedFileLoader';
import { BackButton } from '@/components/ui/BackButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useStagedFile } from '@/hooks/transfer/useStagedFile';
import { useStartImport } from '@/hooks/transfer/useStartImport';
import { stageImport } from '@/services/import/stageImport';
import type { ScreenProps } from '@/types/navigation';

import { ImportFlow } from './ImportFlow';

export const ImportScreen = ({ route }: ScreenProps<'Import'>): ReactElement => {
  const { t } = useTranslation();
  const { file } = route.params;
  const task = useStagedFile(file, (services, pickedFile, reportProgress) =>
    stageImport(services, pickedFile, t('saves.sharedMoment'), reportProgress)
  );
  const startImport = useStartImport();

  return (
    <>
      <ScreenHeader title={t('transfer.import.title')} left={<BackButton kind="close" />} />
      <StagedFileLoader
        task={task}
        file={file}
        errorTitle={t('transfer.import.unreadableTitle')}
        onPickFile={startImport}
      >
        {stagedImport => <ImportFlow fileName={file.name} stagedImport={stagedImport} />}
      </StagedFileLoader>
    </>
  );
};
