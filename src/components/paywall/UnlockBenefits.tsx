import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Typography } from '@/components/ui/Typography';

const BENEFITS = [
  { id: 'saving', icon: 'bookmark', tone: 'primary' },
  { id: 'editing', icon: 'create', tone: 'violet' },
  { id: 'organising', icon: 'flask', tone: 'success' },
] as const;

export const UnlockBenefits = (): ReactElement => {
  const { t } = useTranslation();

  return (
    <View className="gap-2.5 px-1">
      {BENEFITS.map(({ id, icon, tone }) => (
        <View key={id} className="flex-row items-center gap-3">
          <IconTile icon={icon} tone={tone} />
          <Typography weight="medium" className="flex-1">
            {t(`paywall.benefits.${id}`)}
          </Typography>
        </View>
      ))}
    </View>
  );
};
