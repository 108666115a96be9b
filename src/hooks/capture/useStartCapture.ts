import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useContext } from 'react';

import { useTrialGuard } from '@/hooks/trial/useTrialGuard';
import type { CaptureParams } from '@/types/navigation';
import { parseSharedText } from '@/utils/links/parseSharedText';

/** Returns a function that opens the capture screen that fits the shared or pasted text. */
export function useStartCapture(): (params: CaptureParams) => void {
  const rootNavigation = useContext(NavigationContainerRefContext);
  const runWhenUnlocked = useTrialGuard();

  return params =>
    runWhenUnlocked(() => {
      const result = parseSharedText(params.text);
      const routeName = result.kind === 'links' && result.links.length > 1 ? 'AddLinks' : 'AddSave';
      // Add Save accepts a share only while it is empty, so it is replaced instead of covered.
      const isAddSaveOpen = rootNavigation?.getCurrentRoute()?.name === 'AddSave';
      const createAction = isAddSaveOpen ? StackActions.replace : StackActions.push;
      rootNavigation?.dispatch(createAction(routeName, params));
    });
}
