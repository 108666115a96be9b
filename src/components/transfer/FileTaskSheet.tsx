import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { ProgressPanel } from '@/components/ui/ProgressPanel';
import { StatusPanel } from '@/components/ui/StatusPanel';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { LongTask } from '@/hooks/data/useLongTask';
import { useShareOutputFile } from '@/hooks/transfer/useShareOutputFile';
import type { OutputFile } from '@/types/transfer';

import { FileRow } from './FileRow';
import type { FileStyle } from './fileStyles';
import { TaskErrorPanel } from './TaskErrorPanel';

interface FileTaskSheetProps<Input, Result extends OutputFile> extends FileStyle {
  task: LongTask<Input, Result>;
  progressTitle: string;
  summaryTitle: string;
  /** The first step, above a Cancel button. It calls `start` to create the file. */
  renderReview: (start: (input: Input) => void) => ReactNode;
  renderSummaryDetails?: (file: Result) => ReactNode;
  /** Called whenever the share menu has closed, whether or not the user chose a destination. */
  onShareMenuClosed?: () => void;
  onClose: () => void;
  /** Called after `onClose`, if the file was created. */
  onDone?: () => void;
}

/** Creates a file and hands it to the share menu: review, progress, then summary or error. */
export const FileTaskSheet = <Input, Result extends OutputFile>({
  task,
  progressTitle,
  summaryTitle,
  renderReview,
  renderSummaryDetails,
  onShareMenuClosed,
  onClose,
  onDone,
  ...fileStyle
}: FileTaskSheetProps<Input, Result>): ReactElement => {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const sharing = useShareOutputFile();
  const [lastRequest, setLastRequest] = useState<{ input: Input } | null>(null);
  const { state } = task;

  const shareFile = (file: Result): void =>
    sharing.mutate(file, { onSuccess: () => onShareMenuClosed?.() });

  const startTask = (input: Input): void => {
    setLastRequest({ input });
    task.start(input, shareFile);
  };

  const handleClose = (): void => {
    onClose();
    if (state.status === 'succeeded') onDone?.();
  };

  return (
    <ModalSheet onClose={handleClose} isDismissible={state.status !== 'running'}>
      {state.status === 'idle' && (
        <>
          {renderReview(startTask)}
          <ActionButton
            label={t('common.cancel')}
            variant="plain"
            onPress={handleClose}
            className="mt-2"
          />
        </>
      )}
      {state.status === 'running' && (
        <ProgressPanel
          {...fileStyle}
          title={progressTitle}
          progress={state.progress}
          onCancel={task.cancel}
        />
      )}
      {state.status === 'succeeded' && (
        <StatusPanel
          icon="checkmark-circle"
          tone="success"
          title={summaryTitle}
          message={t('transfer.output.summaryMessage')}
        >
          <Card>
            <FileRow
              {...fileStyle}
              title={state.result.name}
              subtitle={formatFileSize(state.result.bytes)}
            />
          </Card>
          {renderSummaryDetails?.(state.result)}
          {sharing.isError && (
            <FieldError message={t('transfer.output.shareError')} className="text-center" />
          )}
          <ActionButton
            label={t('transfer.output.shareAgain')}
            variant="secondary"
            icon="share-outline"
            // Android rejects a second request while the share menu is open.
            isDisabled={sharing.isPending}
            onPress={() => shareFile(state.result)}
            className="mt-1"
          />
          <ActionButton label={t('common.done')} variant="plain" onPress={handleClose} />
        </StatusPanel>
      )}
      {state.status === 'failed' && lastRequest && (
        <TaskErrorPanel
          title={t('transfer.output.errorTitle')}
          error={state.error}
          onRetry={() => startTask(lastRequest.input)}
          onClose={handleClose}
        />
      )}
    </ModalSheet>
  );
};
