import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressPanel } from '@/components/ui/ProgressPanel';
import { useStackNavigation } from '@/hooks/app/useStackNavigation';
import type { LongTask } from '@/hooks/data/useLongTask';
import type { PickedFile } from '@/types/files';

import { PanelScreen } from './PanelScreen';
import { RejectedFilePanel, type RejectedFilePanelProps } from './RejectedFilePanel';

interface StagedFileLoaderProps<Content> extends Omit<RejectedFilePanelProps, 'error' | 'onRetry'> {
  task: LongTask<PickedFile, Content>;
  children: (content: Content) => ReactElement;
}

/** Shows the reading of a picked file, then its content or the reason for refusing it. */
export const StagedFileLoader = <Content,>({
  task,
  children,
  ...panelProps
}: StagedFileLoaderProps<Content>): ReactElement => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { state } = task;
  if (state.status === 'succeeded') return children(state.result);

  return (
    <PanelScreen>
      {state.status === 'failed' ? (
        <RejectedFilePanel
          {...panelProps}
          error={state.error}
          onRetry={() => task.start(panelProps.file)}
        />
      ) : (
        <ProgressPanel
          icon="document-text"
          title={t('transfer.openingTitle')}
          progress={state.status === 'running' ? state.progress : null}
          // Unmounting cancels the task.
          onCancel={() => navigation.goBack()}
        />
      )}
    </PanelScreen>
  );
};
