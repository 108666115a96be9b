import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportSheet } from '@/components/export/ExportSheet';
import { AddToTopicSheet } from '@/components/topics/AddToTopicSheet';
import { SharePackageSheet } from '@/components/transfer/SharePackageSheet';
import { AddToTryListSheet } from '@/components/tryLists/AddToTryListSheet';
import { type MenuItem, MenuSheet } from '@/components/ui/MenuSheet';
import { useConfirmDeleteSaves } from '@/hooks/saves/useConfirmDeleteSaves';

import { FetchPreviewsSheet } from './FetchPreviewsSheet';

const ACTION_SHEETS = {
  topic: AddToTopicSheet,
  tryList: AddToTryListSheet,
  export: ExportSheet,
  package: SharePackageSheet,
  previews: FetchPreviewsSheet,
};

export type SelectionSheetName = keyof typeof ACTION_SHEETS | 'more';

interface SelectionSheetsProps {
  sheetName: SelectionSheetName;
  saveIds: readonly string[];
  onChangeSheet: (sheetName: SelectionSheetName | null) => void;
  onDone: () => void;
}

export const SelectionSheets = ({
  sheetName,
  saveIds,
  onChangeSheet,
  onDone,
}: SelectionSheetsProps): ReactElement => {
  const { t } = useTranslation();
  const confirmDeleteSaves = useConfirmDeleteSaves();
  const closeSheet = (): void => onChangeSheet(null);

  if (sheetName !== 'more') {
    const ActionSheet = ACTION_SHEETS[sheetName];
    return <ActionSheet saveIds={saveIds} onClose={closeSheet} onDone={onDone} />;
  }

  const menuItems: MenuItem[] = [
    { label: t('selection.export'), icon: 'share', onPress: () => onChangeSheet('export') },
    {
      label: t('saves.sharePackage'),
      icon: 'cube',
      tone: 'violet',
      onPress: () => onChangeSheet('package'),
    },
    {
      label: t('selection.fetchPreviews'),
      icon: 'image',
      tone: 'success',
      onPress: () => onChangeSheet('previews'),
    },
    {
      label: t('common.delete'),
      icon: 'trash',
      tone: 'danger',
      onPress: () => confirmDeleteSaves(saveIds, onDone),
    },
  ];

  return (
    <MenuSheet
      title={t('saves.count', { count: saveIds.length })}
      items={menuItems}
      onClose={closeSheet}
    />
  );
};
