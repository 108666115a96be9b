import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';

import { ConfirmationSheet } from '@/components/app/ConfirmationSheet';
import { SheetHost } from '@/components/app/SheetHost';
import { Snackbar } from '@/components/app/Snackbar';
import { PaywallSheet } from '@/components/paywall/PaywallSheet';
import { useTheme } from '@/context/ThemeContext';
import { useEntitlementSync } from '@/hooks/trial/useEntitlementSync';

import { IncomingShareRouter } from './IncomingShareRouter';
import { RootStack } from './RootStack';

function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();

  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    const { background, border, primary, text } = colors;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background, card: background, border, primary, text },
    };
  }, [colors, isDark]);
}

export const NavigationRoot = (): ReactElement => {
  const theme = useNavigationTheme();
  const [isReady, setIsReady] = useState(false);
  useEntitlementSync();

  return (
    <NavigationContainer theme={theme} onReady={() => setIsReady(true)}>
      <SheetHost>
        <RootStack />
        <ConfirmationSheet />
        <PaywallSheet />
        {isReady && <IncomingShareRouter />}
      </SheetHost>
      <Snackbar />
    </NavigationContainer>
  );
};
