import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { createFormatters, type Formatters } from '@/i18n/createFormatters';

export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  const { clock } = useServices();

  return useMemo(() => createFormatters(i18n, () => clock.getTime()), [i18n, clock]);
}
