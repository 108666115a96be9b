import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import type { UiAction } from '@/types/ui';

export const NoTryListsState = ({ action }: { action?: UiAction }): ReactElement => {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="flask"
      tone="success"
      title={t('tryLists.emptyTitle')}
      message={t('tryLists.emptyMessage')}
      action={action}
    />
  );
};
