import tokens from './tokens.json';

export type ColorName = keyof typeof tokens.light | keyof typeof tokens.fixed;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: { ...tokens.light, ...tokens.fixed } };
export const DARK_THEME: Theme = { isDark: true, colors: { ...tokens.dark, ...tokens.fixed } };

export const PRIMARY_GRADIENT = [
  tokens.primaryGradient.start,
  tokens.primaryGradient.middle,
  tokens.primaryGradient.end,
] as const;

export const SOURCE_COLORS = tokens.sources;

/** Foreground and background pairs with a contrast of at least 4.5 in both themes. */
export const TONES = {
  primary: { foreground: 'primary', background: 'primarySoft' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
  violet: { foreground: 'violet', background: 'violetSoft' },
  pink: { foreground: 'pink', background: 'pinkSoft' },
  muted: { foreground: 'textMuted', background: 'surfaceMuted' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

export const SCREEN_MARGIN = 16;

/** For elements that float above the content. */
export const FLOATING_SHADOW = { boxShadow: '0 8px 20px rgba(19, 26, 42, 0.22)' };
