import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { FavouriteButton } from '@/components/saves/FavouriteButton';
import { SaveCard } from '@/components/saves/SaveCard';
import { SaveRow } from '@/components/saves/SaveRow';
import type { SaveItemProps } from '@/components/saves/SaveTouchable';
import { GroupedCell } from '@/components/ui/GroupedCell';
import { useStackNavigation } from '@/hooks/app/useStackNavigation';
import type { Layout } from '@/types/appState';
import type { SaveSummary } from '@/types/save';

interface SaveListItemProps {
  save: SaveSummary;
  layout: Layout;
  isFirst: boolean;
  isLast: boolean;
}

const SaveListItemContent = ({
  save,
  layout,
  isFirst,
  isLast,
}: SaveListItemProps): ReactElement => {
  const navigation = useStackNavigation();
  const itemProps: SaveItemProps = {
    save,
    trailing: <FavouriteButton save={save} />,
    onPress: () => navigation.navigate('SaveDetail', { saveId: save.id }),
  };

  if (layout === 'cards') {
    return (
      <View className="px-4 pb-3">
        <SaveCard {...itemProps} />
      </View>
    );
  }

  return (
    <View className="px-4">
      <GroupedCell isFirst={isFirst} isLast={isLast}>
        <SaveRow {...itemProps} />
      </GroupedCell>
    </View>
  );
};

/** Memoized, so that a change to one save re-renders one item. */
export const SaveListItem = memo(SaveListItemContent);
