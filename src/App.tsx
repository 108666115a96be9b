import './global.css';

import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { LanguageProvider } from '@/components/app/LanguageProvider';
import { RenderErrorBoundary } from '@/components/app/RenderErrorBoundary';
import { StartupGate } from '@/components/app/StartupGate';
import { ThemeProvider } from '@/components/app/ThemeProvider';
import { StoresContext } from '@/context/StoresContext';
import { createQueryClient } from '@/hooks/data/createQueryClient';
import { NavigationRoot } from '@/navigation/NavigationRoot';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import { createStores } from '@/store/createStores';

export const App = ({ adapters }: { adapters: PlatformAdapters }): ReactElement => {
  const [stores] = useState(() => createStores(adapters.keyValueStorage));
  const [queryClient] = useState(createQueryClient);

  // Above every loading gate, because the system delivers a share only once.
  adapters.useShareReceiver(stores.incomingShare.getState().enqueueShare);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StoresContext value={stores}>
            <QueryClientProvider client={queryClient}>
              <LanguageProvider systemUi={adapters.systemUi}>
                <ThemeProvider systemUi={adapters.systemUi}>
                  <StartupGate adapters={adapters}>
                    <RenderErrorBoundary>
                      <NavigationRoot />
                    </RenderErrorBoundary>
                  </StartupGate>
                </ThemeProvider>
              </LanguageProvider>
            </QueryClientProvider>
          </StoresContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
