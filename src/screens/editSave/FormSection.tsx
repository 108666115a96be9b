import { type PropsWithChildren, type ReactElement, useContext, useRef } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { ScrollViewRefContext } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';

interface FormSectionProps extends PropsWithChildren {
  title: string;
  /** Scrolls this section to the top when it is first laid out. */
  isInitial: boolean;
}

/** A section at which the form can open. It must be a direct child of ScrollScreen. */
export const FormSection = ({ title, isInitial, children }: FormSectionProps): ReactElement => {
  const scrollViewRef = useContext(ScrollViewRefContext);
  const isScrollPendingRef = useRef(isInitial);

  const handleLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
    if (!isScrollPendingRef.current) return;
    isScrollPendingRef.current = false;
    scrollViewRef?.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  };

  return (
    <View onLayout={handleLayout}>
      <Section title={title}>{children}</Section>
    </View>
  );
};
