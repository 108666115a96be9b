import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { StatusPanel, type StatusPanelProps } from '@/components/ui/StatusPanel';
import { useStackNavigation } from '@/hooks/app/useStackNavigation';
import { useTrialGuard } from '@/hooks/trial/useTrialGuard';
import { BookmarkFileError } from '@/services/bookmarks/BookmarkFileError';
import { getBookmarkErrorMessage } from '@/services/bookmarks/getBookmarkErrorMessage';
import { getTransferErrorMessage } from '@/services/transfer/getTransferErrorMessage';
import { TransferError, type TransferErrorReason } from '@/services/transfer/TransferError';
import type { PickedFile } from '@/types/files';
import type { UiAction } from '@/types/ui';

import { FILE_STYLES } from './fileStyles';

export interface RejectedFilePanelProps {
  file: PickedFile;
  error: Error;
  /** The title for the errors that have none of their own. */
  errorTitle: string;
  onRetry: () => void;
  onPickFile: () => void;
}

type Rejection = StatusPanelProps & { action?: UiAction };

/** Says why a picked file was refused, and offers the next step that fits the reason. */
export const RejectedFilePanel = ({
  file,
  error,
  errorTitle,
  onRetry,
  onPickFile,
}: RejectedFilePanelProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const runWhenUnlocked = useTrialGuard();

  const failure: Rejection = { icon: 'alert-circle', tone: 'danger', title: errorTitle };
  const retryableFailure = { ...failure, action: { label: t('common.retry'), onPress: onRetry } };
  const rejectionsByReason: Record<TransferErrorReason, Rejection> = {
    unreadable: failure,
    tooLarge: failure,
    insufficientSpace: { ...retryableFailure, title: t('transfer.errorTitles.insufficientSpace') },
    newerVersion: { icon: 'arrow-up-circle', title: t('transfer.errorTitles.newerVersion') },
    unexpectedBackup: {
      ...FILE_STYLES.backup,
      title: t('transfer.errorTitles.unexpectedBackup'),
      action: {
        label: t('transfer.restoreInstead'),
        onPress: () => navigation.replace('Restore', { file }),
      },
    },
    unexpectedPackage: {
      ...FILE_STYLES.package,
      title: t('transfer.errorTitles.unexpectedPackage'),
      action: {
        label: t('transfer.importInstead'),
        onPress: () => runWhenUnlocked(() => navigation.replace('Import', { file })),
      },
    },
  };

  const describeError = (): Rejection => {
    if (error instanceof BookmarkFileError) {
      return { ...failure, message: getBookmarkErrorMessage(t, error) };
    }
    const rejection =
      error instanceof TransferError ? rejectionsByReason[error.reason] : retryableFailure;
    return { ...rejection, message: getTransferErrorMessage(t, error) };
  };
  const { action, ...panelProps } = describeError();

  return (
    <StatusPanel {...panelProps}>
      {action && <ActionButton {...action} />}
      <ActionButton
        label={t('transfer.pickAnotherFile')}
        variant={action ? 'plain' : 'primary'}
        onPress={onPickFile}
      />
    </StatusPanel>
  );
};
