import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { type MenuItem, MenuSheet } from '@/components/ui/MenuSheet';
import type { ColorName } from '@/constants/theme';
import { useConfirmation } from '@/hooks/app/useConfirmation';
import { useSnackbar } from '@/hooks/app/useSnackbar';
import type { VaultMutation } from '@/hooks/data/useVaultMutation';
import { useTrialGuard } from '@/hooks/trial/useTrialGuard';

export interface RenameDeleteMenuOptions {
  iconColor?: ColorName;
  /** Listed between Rename and Delete. */
  extraItems?: MenuItem[];
  onDeleted?: () => void;
}

interface RenameDeleteMenuProps extends RenameDeleteMenuOptions {
  namespace: 'topics' | 'tryLists';
  entity: { id: string; name: string };
  deleteMutation: VaultMutation<string>;
  renderRenameSheet: (onClose: () => void) => ReactElement;
}

/** The menu button of a Topic or Try List, with its sheets. */
export const RenameDeleteMenu = ({
  namespace,
  entity: { id, name },
  deleteMutation,
  renderRenameSheet,
  iconColor,
  extraItems = [],
  onDeleted,
}: RenameDeleteMenuProps): ReactElement => {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const requestConfirmation = useConfirmation();
  const runWhenUnlocked = useTrialGuard();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const startRename = (): void => runWhenUnlocked(() => setOpenSheet('rename'));

  const handleDeleted = (): void => {
    onDeleted?.();
    showSnackbar({ text: t(`${namespace}.deletedNotice`), icon: 'trash-outline' });
  };

  const confirmDelete = (): void =>
    requestConfirmation({
      title: t(`${namespace}.deleteTitle`, { name }),
      message: t(`${namespace}.deleteMessage`),
      confirmLabel: t('common.delete'),
      onConfirm: () => deleteMutation.mutate(id, { onSuccess: handleDeleted }),
    });

  const items: MenuItem[] = [
    { label: t('common.rename'), icon: 'pencil', onPress: startRename },
    ...extraItems,
    { label: t(`${namespace}.delete`), icon: 'trash', tone: 'danger', onPress: confirmDelete },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        color={iconColor}
        label={t('common.actionsFor', { name })}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && <MenuSheet title={name} items={items} onClose={closeSheet} />}
      {openSheet === 'rename' && renderRenameSheet(closeSheet)}
    </>
  );
};
