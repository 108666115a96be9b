import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { MissingPreviewRow } from '@/components/saves/MissingPreviewRow';
import { Card } from '@/components/ui/Card';
import { useStores } from '@/context/StoresContext';
import { usePreviewLoader } from '@/hooks/capture/usePreviewLoader';
import { useReportMissingPreview } from '@/hooks/capture/useReportMissingPreview';
import type { Save } from '@/types/save';

interface PreviewRetryCardProps {
  save: Save;
  message?: string;
}

export const PreviewRetryCard = ({ save, message }: PreviewRetryCardProps): ReactElement => {
  const { fillPreview } = usePreviewLoader();
  const reportMissingPreview = useReportMissingPreview();
  const isLoading = useStore(useStores().pendingPreview, state => state.saveIds.includes(save.id));

  return (
    <Card>
      <MissingPreviewRow
        isLoading={isLoading}
        message={message}
        onFetch={() => fillPreview(save, reportMissingPreview)}
      />
    </Card>
  );
};
