import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { StatusPanel } from '@/components/ui/StatusPanel';
import { getTransferErrorMessage } from '@/services/transfer/getTransferErrorMessage';

interface TaskErrorPanelProps {
  title: string;
  error: Error;
  onRetry: () => void;
  onClose: () => void;
}

export const TaskErrorPanel = ({
  title,
  error,
  onRetry,
  onClose,
}: TaskErrorPanelProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <StatusPanel
      icon="alert-circle"
      tone="danger"
      title={title}
      message={getTransferErrorMessage(t, error)}
    >
      <ActionButton label={t('common.retry')} onPress={onRetry} />
      <ActionButton label={t('common.close')} variant="plain" onPress={onClose} />
    </StatusPanel>
  );
};
