import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface TipIndicatorProps {
  tipIndex: number;
  tipCount: number;
}

export const TipIndicator = ({ tipIndex, tipCount }: TipIndicatorProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="img"
      aria-label={t('guides.tipPosition', { tipNumber: tipIndex + 1, tipCount })}
      aria-live="polite"
      className="flex-row justify-center gap-1.5 py-2"
    >
      {Array.from({ length: tipCount }, (_, index) => (
        <View
          key={index}
          className={clsx(
            'h-2 rounded-full',
            index === tipIndex ? 'w-6 bg-primary' : 'w-2 bg-textMuted/30'
          )}
        />
      ))}
    </View>
  );
};
