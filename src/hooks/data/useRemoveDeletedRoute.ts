import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { useStackNavigation } from '@/hooks/app/useStackNavigation';

/** Removes a covered screen from the stack once its entity `isDeleted`, so that Back skips it. */
export function useRemoveDeletedRoute(isDeleted: boolean): void {
  const navigation = useStackNavigation();

  useEffect(() => {
    if (!isDeleted || navigation.isFocused()) return;

    // With `target`, the action pops the dispatching route instead of the top one.
    navigation.dispatch({ ...StackActions.pop(), target: navigation.getState().key });
  }, [isDeleted, navigation]);
}
