import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useSnackbar } from '@/hooks/app/useSnackbar';
import { useArchiveSaves } from '@/hooks/saves/useArchiveSaves';
import { useToggleFavourites } from '@/hooks/selection/useToggleFavourites';
import { useTrialGuard } from '@/hooks/trial/useTrialGuard';
import type { SelectionStore } from '@/store/selectionStore';
import type { IconName, UiAction } from '@/types/ui';

import { type SelectionSheetName, SelectionSheets } from './SelectionSheets';

interface ToolbarAction extends UiAction {
  icon: IconName;
  accessibilityLabel?: string;
}

interface SelectionToolbarProps {
  selectionStore: SelectionStore;
  /** Whether the list, and so every selected save, is archived. */
  isArchive: boolean;
}

export const SelectionToolbar = ({
  selectionStore,
  isArchive,
}: SelectionToolbarProps): ReactElement => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const showSnackbar = useSnackbar();
  const runWhenUnlocked = useTrialGuard();
  const setArchived = useArchiveSaves();
  const toggleFavourites = useToggleFavourites();
  const { selectedSaveIds, endSelection } = useStore(selectionStore);
  const saveIds = useMemo(() => [...selectedSaveIds], [selectedSaveIds]);
  const [sheetName, setSheetName] = useState<SelectionSheetName | null>(null);

  const handleFavouritesToggled = (isFavourite: boolean): void => {
    endSelection();
    showSnackbar({
      text: t(isFavourite ? 'selection.starred' : 'selection.unstarred'),
      icon: 'star-outline',
    });
  };

  const actions: ToolbarAction[] = [
    {
      label: t('selection.topic'),
      icon: 'albums-outline',
      onPress: () => runWhenUnlocked(() => setSheetName('topic')),
    },
    {
      label: t('selection.tryList'),
      icon: 'flask-outline',
      onPress: () => runWhenUnlocked(() => setSheetName('tryList')),
    },
    {
      label: t('saves.favourite'),
      icon: 'star-outline',
      onPress: () => toggleFavourites.mutate(saveIds, { onSuccess: handleFavouritesToggled }),
    },
    {
      label: t(isArchive ? 'saves.restore' : 'saves.archive'),
      icon: 'archive-outline',
      onPress: () => setArchived(saveIds, !isArchive, endSelection),
    },
    {
      label: t('selection.more'),
      accessibilityLabel: t('common.moreActions'),
      icon: 'ellipsis-horizontal',
      onPress: () => setSheetName('more'),
    },
  ];

  return (
    <View
      className="flex-row border-t border-border bg-surface px-1"
      style={{ paddingBottom: insets.bottom }}
    >
      {actions.map(({ label, accessibilityLabel = label, icon, onPress }) => (
        <Touchable
          key={icon}
          label={accessibilityLabel}
          disabled={saveIds.length === 0}
          onPress={onPress}
          className="min-h-16 flex-auto items-center justify-center gap-1 px-1 py-2"
        >
          <Icon name={icon} size={24} color="primary" />
          <Typography variant="small" weight="medium" numberOfLines={1}>
            {label}
          </Typography>
        </Touchable>
      ))}
      {sheetName && (
        <SelectionSheets
          sheetName={sheetName}
          saveIds={saveIds}
          onChangeSheet={setSheetName}
          onDone={endSelection}
        />
      )}
    </View>
  );
};
