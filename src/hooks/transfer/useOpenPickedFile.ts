import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useSnackbar } from '@/hooks/app/useSnackbar';
import { useStackNavigation } from '@/hooks/app/useStackNavigation';

/** Returns a function that asks for one file and opens the screen `routeName` on it. */
export function useOpenPickedFile(routeName: 'Import' | 'Restore'): () => void {
  const { t } = useTranslation();
  const { pickers } = useServices();
  const navigation = useStackNavigation();
  const showSnackbar = useSnackbar();
  const isPickingRef = useRef(false);

  const openPickedFile = async (): Promise<void> => {
    const [file] = await pickers.pickDocuments({ multiple: false });
    if (file) navigation.navigate(routeName, { file });
  };

  return () => {
    // The picker rejects a second call while it is open, as after a double tap.
    if (isPickingRef.current) return;

    isPickingRef.current = true;
    openPickedFile()
      .catch(() => showSnackbar({ text: t('transfer.pickerError'), icon: 'alert-circle-outline' }))
      .finally(() => {
        isPickingRef.current = false;
      });
  };
}
