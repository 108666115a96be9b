import type { ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '@/constants/theme';

type SearchScrollProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardDismissMode' | 'keyboardShouldPersistTaps'
>;

/** The margins and keyboard behaviour of whatever scrolls below the search field. */
export function useSearchScrollProps(): SearchScrollProps {
  const insets = useSafeAreaInsets();

  return {
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      paddingHorizontal: SCREEN_MARGIN,
      paddingBottom: insets.bottom + SCREEN_MARGIN,
    },
  };
}
