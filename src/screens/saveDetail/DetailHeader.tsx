import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FavouriteButton } from '@/components/saves/FavouriteButton';
import { IconButton } from '@/components/ui/IconButton';
import { type MenuItem, MenuSheet } from '@/components/ui/MenuSheet';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useConfirmation } from '@/hooks/app/useConfirmation';
import { useSnackbar } from '@/hooks/app/useSnackbar';
import { useStackNavigation } from '@/hooks/app/useStackNavigation';
import { useArchiveSaves } from '@/hooks/saves/useArchiveSaves';
import { useDeleteSaves } from '@/hooks/saves/useDeleteSaves';
import type { SaveAggregate } from '@/types/save';
import { getDisplayTitle } from '@/utils/links/getDisplayTitle';

export const DetailHeader = ({ save }: { save: SaveAggregate }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showSnackbar = useSnackbar();
  const requestConfirmation = useConfirmation();
  const setArchived = useArchiveSaves();
  const deleteSaves = useDeleteSaves();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const handleDeleted = (): void => {
    navigation.goBack();
    showSnackbar({ text: t('saves.deletedNotice', { count: 1 }), icon: 'trash-outline' });
  };

  const confirmDelete = (): void =>
    requestConfirmation({
      title: t('detail.deleteTitle'),
      message: t('detail.deleteMessage'),
      confirmLabel: t('common.delete'),
      onConfirm: () => deleteSaves.mutate([save.id], { onSuccess: handleDeleted }),
    });

  const menuItems: MenuItem[] = [
    {
      label: save.archived ? t('saves.restore') : t('saves.archive'),
      icon: 'archive',
      onPress: () => setArchived([save.id], !save.archived),
    },
    { label: t('common.delete'), icon: 'trash', tone: 'danger', onPress: confirmDelete },
  ];

  return (
    <>
      <ScreenHeader
        right={
          <>
            <FavouriteButton save={save} />
            <IconButton
              icon="ellipsis-horizontal"
              label={t('common.moreActions')}
              onPress={() => setIsMenuOpen(true)}
            />
          </>
        }
      />
      {isMenuOpen && (
        <MenuSheet
          title={getDisplayTitle(save)}
          items={menuItems}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
};
