import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => unknown;
}

export const ErrorState = ({ title, message, onRetry }: ErrorStateProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title={title ?? t('common.loadErrorTitle')}
      message={message ?? t('common.loadErrorMessage')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
};
