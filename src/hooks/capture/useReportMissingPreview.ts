import { useTranslation } from 'react-i18next';

import { useSnackbar } from '@/hooks/app/useSnackbar';
import type { PreviewResult } from '@/services/capture/loadPreview';

/** Returns a function that says why "Fetch preview" found nothing. */
export function useReportMissingPreview(): (result: PreviewResult) => void {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();

  return ({ preview, isOffline }) => {
    if (preview) return;
    const text = isOffline ? t('common.offline') : t('saves.previewUnavailable');
    showSnackbar({ text, icon: 'cloud-offline-outline' });
  };
}
