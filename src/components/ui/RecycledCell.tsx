import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The `CellRendererComponent` for a FlashList that can shrink. FlashList throws when a late layout
 * event reaches the `onLayout` of a removed index, so events go to the current handler only.
 */
export const RecycledCell = ({ onLayout, ...viewProps }: ViewProps): ReactElement => {
  const onLayoutRef = useRef(onLayout);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={event => onLayoutRef.current?.(event)} />;
};
