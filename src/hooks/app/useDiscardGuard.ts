import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirmDiscard } from './useConfirmDiscard';
import { useStackNavigation } from './useStackNavigation';

/** Asks before the screen closes with unsaved changes. Call `allowExit` once they are stored. */
export function useDiscardGuard(hasChanges: boolean): { allowExit: () => void } {
  const navigation = useStackNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isExitAllowedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const closeScreen = (): void => navigation.dispatch(data.action);
    if (isExitAllowedRef.current) closeScreen();
    else confirmDiscard(closeScreen);
  });

  return {
    allowExit: () => {
      isExitAllowedRef.current = true;
    },
  };
}
