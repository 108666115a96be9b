import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ActionButton } from '@/components/ui/ActionButton';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { SheetHeader } from '@/components/ui/SheetHeader';
import { useStores } from '@/context/StoresContext';

export const ConfirmationSheet = (): ReactElement | null => {
  const { t } = useTranslation();
  const { request, closeConfirmation } = useStore(useStores().confirmation);
  if (!request) return null;

  const { cancelLabel = t('common.cancel'), isDestructive = true } = request;
  const handleConfirm = (): void => {
    closeConfirmation();
    request.onConfirm();
  };

  return (
    <ModalSheet onClose={closeConfirmation}>
      <SheetHeader title={request.title} message={request.message} />
      <View className="mt-5 gap-2">
        <ActionButton
          label={request.confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={handleConfirm}
        />
        <ActionButton label={cancelLabel} variant="plain" onPress={closeConfirmation} />
      </View>
    </ModalSheet>
  );
};
