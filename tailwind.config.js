const tokens = require('./src/constants/tokens.json');

// ThemeProvider assigns each variable from the active palette.
const paletteColors = Object.fromEntries(
  Object.keys(tokens.light).map(name => [name, `rgb(var(--color-${name}) / <alpha-value>)`])
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}', './dev/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each Inter weight is its own font family, so `font-bold` must not also set fontWeight.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { ...paletteColors, ...tokens.fixed, transparent: 'transparent' },
    fontSize: {
      display: ['30px', { lineHeight: '36px', letterSpacing: '-0.6px' }],
      title: ['22px', { lineHeight: '28px', letterSpacing: '-0.4px' }],
      heading: ['17px', { lineHeight: '22px', letterSpacing: '-0.2px' }],
      button: ['16px', '21px'],
      body: ['15px', '21px'],
      label: ['14px', '19px'],
      caption: ['13px', '18px'],
      small: ['12px', '16px'],
    },
    extend: {
      fontFamily: {
        regular: ['Inter_400Regular'],
        medium: ['Inter_500Medium'],
        semibold: ['Inter_600SemiBold'],
        bold: ['Inter_700Bold'],
      },
      borderRadius: { sheet: '24px', card: '16px', button: '14px', input: '12px', badge: '8px' },
    },
  },
};
