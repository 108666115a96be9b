import type { Theme } from '@/constants/theme';

import { createRequiredContext } from './createRequiredContext';

export const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');
