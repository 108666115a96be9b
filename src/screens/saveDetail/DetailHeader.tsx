import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FavouriteButton } from '@/components/saves/FavouriteButton';
import { SharePackageSheet } from '@/components/transfer/SharePackageSheet';
import { IconButton } from '@/components/ui/IconButton';
import { type MenuItem, MenuSheet } from '@/components/ui/MenuSheet';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useStackNavigation } from '@/hooks/app/useStackNavigation';
import { useArchiveSaves } from '@/hooks/saves/useArchiveSaves';
import { useConfirmDeleteSaves } from '@/hooks/saves/useConfirmDeleteSaves';
import type { Save } from '@/types/save';
import { getDisplayTitle } from '@/utils/links/getDisplayTitle';

export const DetailHeader = ({ save }: { save: Save }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const setArchived = useArchiveSaves();
  const confirmDeleteSaves = useConfirmDeleteSaves();
  const [activeSheet, setActiveSheet] = useState<'menu' | 'package' | null>(null);

  const closeSheet = (): void => setActiveSheet(null);

  const menuItems: MenuItem[] = [
    {
      label: save.archived ? t('saves.restore') : t('saves.archive'),
      icon: 'archive',
      onPress: () => setArchived([save.id], !save.archived),
    },
    {
      label: t('common.delete'),
      icon: 'trash',
      tone: 'danger',
      onPress: () => confirmDeleteSaves([save.id], () => navigation.goBack()),
    },
  ];

  const buttons = (
    <>
      <FavouriteButton save={save} />
      <IconButton
        icon="share-outline"
        label={t('saves.sharePackage')}
        onPress={() => setActiveSheet('package')}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={() => setActiveSheet('menu')}
      />
    </>
  );

  return (
    <>
      <ScreenHeader right={buttons} />
      {activeSheet === 'menu' && (
        <MenuSheet title={getDisplayTitle(save)} items={menuItems} onClose={closeSheet} />
      )}
      {activeSheet === 'package' && <SharePackageSheet saveIds={[save.id]} onClose={closeSheet} />}
    </>
  );
};
