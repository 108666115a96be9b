import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import type { UiAction } from '@/types/ui';

export const NoTopicsState = ({ action }: { action?: UiAction }): ReactElement => {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="albums"
      tone="violet"
      title={t('topics.emptyTitle')}
      message={t('topics.emptyMessage')}
      action={action}
    />
  );
};
