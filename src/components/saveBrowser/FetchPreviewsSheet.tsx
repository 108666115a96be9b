import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { ProgressPanel } from '@/components/ui/ProgressPanel';
import { StatusPanel } from '@/components/ui/StatusPanel';
import { useFetchPreviews, useSavesWithoutPreview } from '@/hooks/selection/useMissingPreviews';

interface FetchPreviewsSheetProps {
  saveIds: readonly string[];
  onClose: () => void;
  onDone: () => void;
}

const FetchPreviewsSteps = ({
  saveIds,
  onClose,
  onDone,
}: FetchPreviewsSheetProps): ReactElement => {
  const { t } = useTranslation();
  const savesQuery = useSavesWithoutPreview(saveIds);
  const { state, start } = useFetchPreviews();

  if (savesQuery.isPending) return <ListSkeleton rowCount={2} />;
  if (savesQuery.isError) return <ErrorState onRetry={savesQuery.refetch} />;

  const count = savesQuery.data.length;
  const startFetching = (): void => start(savesQuery.data);

  if (state.status === 'running') {
    // Closing unmounts the task, which cancels it without waiting for a slow site.
    return (
      <ProgressPanel
        icon="image"
        tone="success"
        title={t('selection.fetchingPreviews')}
        progress={state.progress}
        onCancel={onClose}
      />
    );
  }
  if (state.status === 'failed')
    return <ErrorState message={t('common.writeError')} onRetry={startFetching} />;
  if (state.status === 'succeeded' && state.result.wasOffline) {
    return (
      <StatusPanel
        icon="cloud-offline"
        tone="warning"
        title={t('common.offline')}
        message={t('selection.previewsOffline')}
      >
        <ActionButton label={t('common.retry')} onPress={startFetching} />
      </StatusPanel>
    );
  }
  if (state.status === 'succeeded' && state.result.foundCount === 0) {
    return (
      <StatusPanel
        icon="image"
        tone="muted"
        title={t('selection.noPreviewsFound')}
        message={t('selection.noPreviewsFoundMessage')}
      >
        <ActionButton label={t('common.done')} onPress={onDone} />
      </StatusPanel>
    );
  }
  if (state.status === 'succeeded' || count === 0) {
    const title =
      state.status === 'succeeded'
        ? t('selection.previewsFound', { count: state.result.foundCount })
        : t('selection.noMissingPreviews');
    const message =
      count > 0 ? t('selection.previewsStillMissing', { count }) : t('selection.allHavePreviews');
    return (
      <StatusPanel icon="checkmark-circle" tone="success" title={title} message={message}>
        <ActionButton label={t('common.done')} onPress={onDone} />
      </StatusPanel>
    );
  }

  return (
    <StatusPanel
      icon="image"
      tone="success"
      title={t('selection.missingPreviews', { count })}
      message={t('selection.fetchPreviewsMessage')}
    >
      <ActionButton label={t('selection.fetchPreviews')} onPress={startFetching} />
      <ActionButton label={t('common.cancel')} variant="plain" onPress={onClose} />
    </StatusPanel>
  );
};

export const FetchPreviewsSheet = (props: FetchPreviewsSheetProps): ReactElement => (
  <ModalSheet onClose={props.onClose}>
    <FetchPreviewsSteps {...props} />
  </ModalSheet>
);
