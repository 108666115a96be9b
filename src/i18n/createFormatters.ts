import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInDays } from 'date-fns/differenceInDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { uk } from 'date-fns/locale/uk';
import type { i18n } from 'i18next';

import { BYTES_PER_MEGABYTE } from '@/constants/limits';

import { selectSupportedLanguage } from './selectSupportedLanguage';

const DATE_LOCALES = { en: enGB, uk, es, de, fr };
const MAX_RELATIVE_AGE_DAYS = 30;
const BYTES_PER_KILOBYTE = 1024;

export interface Formatters {
  /** `3 January`, with the year when it is not the current one. */
  formatDate: (timestamp: number) => string;
  /** `now`, `5m`, `2h`, `3d`, then a short date. */
  formatAge: (timestamp: number) => string;
  /** `Today`, `Yesterday`, else the date. */
  formatDay: (timestamp: number) => string;
  /** `09:12`. */
  formatTime: (timestamp: number) => string;
  /** `320 KB` or `4.2 MB`. */
  formatFileSize: (byteCount: number) => string;
}

export function createFormatters({ t, language }: i18n, getCurrentTime: () => number): Formatters {
  const locale = DATE_LOCALES[selectSupportedLanguage([language])];
  const isCurrentYear = (timestamp: number): boolean => isSameYear(timestamp, getCurrentTime());

  function formatDate(timestamp: number): string {
    const pattern = isCurrentYear(timestamp) ? t('formats.date') : t('formats.dateWithYear');
    return format(timestamp, pattern, { locale });
  }

  return {
    formatDate,
    formatDay: timestamp => {
      const dayNames = [t('formats.today'), t('formats.yesterday')];
      return (
        dayNames[differenceInCalendarDays(getCurrentTime(), timestamp)] ?? formatDate(timestamp)
      );
    },
    formatTime: timestamp => format(timestamp, 'p', { locale }),
    formatFileSize: byteCount =>
      byteCount < BYTES_PER_MEGABYTE
        ? t('formats.kilobytes', { size: Math.ceil(byteCount / BYTES_PER_KILOBYTE) })
        : t('formats.megabytes', {
            size: byteCount / BYTES_PER_MEGABYTE,
            maximumFractionDigits: 1,
          }),
    formatAge: timestamp => {
      const minutes = differenceInMinutes(getCurrentTime(), timestamp);
      const hours = differenceInHours(getCurrentTime(), timestamp);
      const days = differenceInDays(getCurrentTime(), timestamp);
      if (minutes < 1) return t('formats.ageNow');
      if (hours < 1) return t('formats.ageMinutes', { minutes });
      if (days < 1) return t('formats.ageHours', { hours });
      if (days <= MAX_RELATIVE_AGE_DAYS) return t('formats.ageDays', { days });

      const pattern = isCurrentYear(timestamp) ? t('formats.shortDate') : 'LLL yyyy';
      return format(timestamp, pattern, { locale });
    },
  };
}
