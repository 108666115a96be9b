import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

/** Chips that wrap onto further lines. */
export const ChipGroup = ({ children }: PropsWithChildren): ReactElement => (
  <View className="-my-1 flex-row flex-wrap gap-x-2">{children}</View>
);

/** One line of chips that scrolls from edge to edge of a parent with the screen margin. */
export const ChipScroller = ({ children }: PropsWithChildren): ReactElement => (
  <View className="-mx-4 -my-1">
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  </View>
);
