import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { type PropsWithChildren, type ReactElement, useEffect, useMemo } from 'react';
import { useColorScheme, View } from 'react-native';

import { DARK_THEME, LIGHT_THEME, type Theme } from '@/constants/theme';
import { ThemeContext } from '@/context/ThemeContext';
import { useAppState } from '@/hooks/app/useAppState';
import type { SystemUi } from '@/platform/PlatformAdapters';

interface ThemeProviderProps extends PropsWithChildren {
  systemUi: SystemUi;
}

/** Converts `#1D5FD1` to `29 95 209`, the form that Tailwind's opacity modifiers need. */
function formatRgbChannels(hexColor: string): string {
  return [1, 3, 5].map(index => parseInt(hexColor.slice(index, index + 2), 16)).join(' ');
}

function buildColorVariables({ colors }: Theme): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [`--color-${name}`, formatRgbChannels(color)])
  );
}

export const ThemeProvider = ({ systemUi, children }: ThemeProviderProps): ReactElement => {
  const appearance = useAppState(state => state.appearance);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
  const variableStyle = useMemo(() => vars(buildColorVariables(theme)), [theme]);

  useEffect(() => {
    systemUi.applyTheme(appearance, theme.colors.background);
  }, [systemUi, appearance, theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <View style={variableStyle} className="flex-1">
        <View className="flex-1 bg-background">{children}</View>
      </View>
    </ThemeContext>
  );
};
