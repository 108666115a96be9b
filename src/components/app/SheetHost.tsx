import { PortalProvider } from '@gorhom/portal';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '@/context/StoresContext';

/** Draws sheets above `children`, which screen readers skip while one is open. */
export const SheetHost = ({ children }: PropsWithChildren): ReactElement => {
  const hasOpenSheet = useStore(useStores().sheet, state => state.openSheetIds.length > 0);

  return (
    <PortalProvider>
      <View className="flex-1" aria-hidden={hasOpenSheet} collapsable={false}>
        {children}
      </View>
    </PortalProvider>
  );
};
