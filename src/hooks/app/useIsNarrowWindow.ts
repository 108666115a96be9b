import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;

/** True when two controls side by side have no room for icons, because of width or text size. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
