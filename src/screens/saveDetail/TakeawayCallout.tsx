import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { TintedView } from '@/components/ui/TintedView';
import { Typography } from '@/components/ui/Typography';

import { TruncatedText } from './TruncatedText';

export const TakeawayCallout = ({ takeaway }: { takeaway: string }): ReactElement => {
  const { t } = useTranslation();

  return (
    <TintedView tone="warning" className="mt-3 rounded-card p-3.5">
      <View className="flex-row items-center gap-1.5 pb-1">
        <Icon name="key" size={14} color="warning" />
        <Typography variant="overline" color="warning" role="heading">
          {t('saves.takeaway')}
        </Typography>
      </View>
      <TruncatedText title={t('saves.takeaway')} text={takeaway} />
    </TintedView>
  );
};
