import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useSnackbar } from '@/hooks/app/useSnackbar';
import type { VaultMutation } from '@/hooks/data/useVaultMutation';

/** The props of a picker that adds saves to a Topic or Try List. */
export interface AddSavesProps {
  saveIds: readonly string[];
  onClose: () => void;
  /** Runs after `onClose`, when the write has committed. */
  onDone?: () => void;
}

/** Returns a function that runs `addMutation`, closes the picker and reports the added count. */
export function useAddSavesWithNotice(
  addMutation: VaultMutation<string, number>,
  { onClose, onDone }: Omit<AddSavesProps, 'saveIds'>
): (targetId: string, targetName: string) => void {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  const showSnackbar = useSnackbar();

  return (targetId, name) => {
    const handleSuccess = (addedCount: number): void => {
      const text =
        addedCount === 0
          ? t('topics.membership.unchangedNotice', { name })
          : t('topics.membership.addedNotice', { name, count: addedCount });
      onClose();
      onDone?.();
      systemUi.playHaptic('success');
      showSnackbar({ text });
    };
    addMutation.mutate(targetId, { onSuccess: handleSuccess });
  };
}
