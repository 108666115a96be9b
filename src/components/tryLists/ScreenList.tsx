import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RecycledCell } from '@/components/ui/RecycledCell';
import { SCREEN_MARGIN } from '@/constants/theme';

/** A virtualised list that fills a screen, within its margins and above the bottom inset. */
export const ScreenList = <Item extends { id: string }>(
  listProps: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }
): ReactElement => {
  const insets = useSafeAreaInsets();

  return (
    <FlashList
      CellRendererComponent={RecycledCell}
      keyExtractor={item => item.id}
      // With the default, an item that is inserted at index 0 stays above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: SCREEN_MARGIN,
        paddingTop: 4,
        paddingBottom: insets.bottom + SCREEN_MARGIN,
      }}
      {...listProps}
    />
  );
};
