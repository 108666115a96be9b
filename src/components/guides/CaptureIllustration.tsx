import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SaveStackIllustration } from '@/components/saves/SaveStackIllustration';
import { IconTile } from '@/components/ui/IconTile';
import { Typography } from '@/components/ui/Typography';

import { AppLogo } from './AppLogo';
import { FloatingCard } from './FloatingCard';

const TARGET_ICON_SIZE = 52;

const ShareTarget = ({ label, children }: PropsWithChildren<{ label: string }>): ReactElement => (
  <View className="w-[92px] items-center gap-1.5 pb-2 pt-3">
    {children}
    <Typography variant="small" numberOfLines={1} allowFontScaling={false}>
      {label}
    </Typography>
  </View>
);

export const CaptureIllustration = (): ReactElement => {
  const { t } = useTranslation();

  return (
    <>
      <SaveStackIllustration />
      <FloatingCard>
        <View className="flex-row justify-center py-2.5">
          <ShareTarget label={t('guides.examples.messages')}>
            <IconTile icon="chatbubble" tone="muted" size={TARGET_ICON_SIZE} />
          </ShareTarget>
          <View className="rounded-card bg-primarySoft">
            <ShareTarget label={t('common.appName')}>
              <AppLogo size={TARGET_ICON_SIZE} />
            </ShareTarget>
          </View>
          <ShareTarget label={t('guides.examples.mail')}>
            <IconTile icon="mail" tone="muted" size={TARGET_ICON_SIZE} />
          </ShareTarget>
        </View>
      </FloatingCard>
    </>
  );
};
