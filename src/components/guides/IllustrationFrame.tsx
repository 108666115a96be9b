import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { GradientFill } from '@/components/ui/GradientFill';

const CONTENT_WIDTH = 302;
/** The largest fraction of the frame's width or height that the content covers. */
const MAX_FILL_RATIO = 0.86;

/** A gradient panel that scales its decorative `children` down to the space that is left. */
export const IllustrationFrame = ({ children }: PropsWithChildren): ReactElement => {
  const [frameSize, setFrameSize] = useState({ width: 0, height: 0 });
  const [contentHeight, setContentHeight] = useState(CONTENT_WIDTH);
  const scale = Math.min(
    1,
    (MAX_FILL_RATIO * frameSize.width) / CONTENT_WIDTH,
    (MAX_FILL_RATIO * frameSize.height) / Math.max(1, contentHeight)
  );

  return (
    <View
      aria-hidden
      className="max-h-[420px] min-h-40 grow items-center justify-center overflow-hidden rounded-sheet"
      onLayout={event => setFrameSize(event.nativeEvent.layout)}
    >
      <GradientFill />
      <View
        className="pointer-events-none absolute gap-3"
        style={{ width: CONTENT_WIDTH, transform: [{ scale }] }}
        onLayout={event => setContentHeight(event.nativeEvent.layout.height)}
      >
        {children}
      </View>
    </View>
  );
};
