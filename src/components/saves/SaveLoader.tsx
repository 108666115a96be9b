import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useSave } from '@/hooks/saves/useSave';
import type { SaveAggregate } from '@/types/save';

interface SaveLoaderProps {
  saveId: string;
  skeleton: ReactElement;
  children: (save: SaveAggregate) => ReactElement;
}

/** Renders the loading, error and deleted states of a screen that shows one save. */
export const SaveLoader = ({ saveId, skeleton, children }: SaveLoaderProps): ReactElement => {
  const { t } = useTranslation();
  const saveQuery = useSave(saveId);
  if (saveQuery.data) return children(saveQuery.data);

  return (
    <>
      <ScreenHeader />
      {saveQuery.isPending && skeleton}
      {saveQuery.isError && <ErrorState onRetry={saveQuery.refetch} />}
      {saveQuery.isSuccess && (
        <EmptyState
          icon="trash"
          tone="muted"
          title={t('saves.missingTitle')}
          message={t('saves.missingMessage')}
        />
      )}
    </>
  );
};
