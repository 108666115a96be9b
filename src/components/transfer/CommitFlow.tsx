import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { ProgressPanel } from '@/components/ui/ProgressPanel';
import { StatusPanel } from '@/components/ui/StatusPanel';
import { useStackNavigation } from '@/hooks/app/useStackNavigation';
import type { LongTask } from '@/hooks/data/useLongTask';

import type { FileStyle } from './fileStyles';
import { PanelScreen } from './PanelScreen';
import { TaskErrorPanel } from './TaskErrorPanel';

interface CommitFlowProps<Input, Result> extends FileStyle {
  task: LongTask<Input, Result>;
  progressTitle: string;
  summaryTitle: string;
  errorTitle: string;
  renderSummaryDetails: (result: Result) => ReactNode;
  onRetry: () => void;
  /** The review, which is shown before the task starts and after it is cancelled. */
  children: ReactElement;
}

/** Writes a staged file into the vault: review, progress, then summary or error. */
export const CommitFlow = <Input, Result>({
  task,
  progressTitle,
  summaryTitle,
  errorTitle,
  renderSummaryDetails,
  onRetry,
  children,
  ...fileStyle
}: CommitFlowProps<Input, Result>): ReactElement => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { state } = task;
  // The screen stays until the outcome is known, because a cancellation can come too late.
  usePreventRemove(state.status === 'running', task.cancel);

  if (state.status === 'idle') return children;
  if (state.status === 'running') {
    return (
      <PanelScreen>
        <ProgressPanel
          {...fileStyle}
          title={progressTitle}
          progress={state.progress}
          onCancel={task.cancel}
        />
      </PanelScreen>
    );
  }
  if (state.status === 'failed') {
    return (
      <PanelScreen>
        <TaskErrorPanel
          title={errorTitle}
          error={state.error}
          onRetry={onRetry}
          onClose={() => navigation.goBack()}
        />
      </PanelScreen>
    );
  }

  const vaultButton = (
    <ActionButton
      label={t('transfer.openVault')}
      onPress={() => navigation.popTo('Vault')}
      className="flex-1"
    />
  );
  return (
    <PanelScreen footer={vaultButton}>
      <StatusPanel icon="checkmark-circle" tone="success" title={summaryTitle}>
        {renderSummaryDetails(state.result)}
      </StatusPanel>
    </PanelScreen>
  );
};
