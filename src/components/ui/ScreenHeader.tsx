import { type ReactNode, useLayoutEffect } from 'react';

import { useStackNavigation } from '@/hooks/app/useStackNavigation';

import { BackButton } from './BackButton';
import { HeaderButtons } from './HeaderButtons';

interface ScreenHeaderProps {
  title?: string;
  left?: ReactNode;
  right?: ReactNode;
}

const BACK_BUTTON = <BackButton />;

/** Configures the native header of the screen that renders it. */
export const ScreenHeader = ({
  title = '',
  left = BACK_BUTTON,
  right,
}: ScreenHeaderProps): null => {
  const navigation = useStackNavigation();

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerLeft: () => <HeaderButtons>{left}</HeaderButtons>,
      headerRight: right ? () => <HeaderButtons>{right}</HeaderButtons> : undefined,
    });
  }, [navigation, title, left, right]);

  return null;
};
