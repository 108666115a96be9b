import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Typography } from '@/components/ui/Typography';

const COUNT_NAMES = [
  'saveCount',
  'newSaveCount',
  'duplicateCount',
  'mergedCount',
  'topicCount',
  'attachmentCount',
] as const;

interface CountRowProps {
  counts: Partial<Record<(typeof COUNT_NAMES)[number], number>>;
}

/** Shows each of `counts` as a large number above its label, in the order of COUNT_NAMES. */
export const CountRow = ({ counts }: CountRowProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <View className="flex-row px-2 py-3.5">
      {COUNT_NAMES.map(name => {
        const count = counts[name];
        if (count === undefined) return null;

        const number = t('transfer.number', { value: count });
        const label = t(`transfer.counts.${name}`, { count });
        return (
          <View
            key={name}
            accessible
            aria-label={`${number} ${label}`}
            className="flex-1 items-center"
          >
            <Typography variant="title">{number}</Typography>
            <Typography variant="caption" color="textMuted" className="text-center">
              {label}
            </Typography>
          </View>
        );
      })}
    </View>
  );
};
