import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradientFill } from '@/components/ui/GradientFill';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { TRIAL_DURATION_DAYS } from '@/constants/limits';
import { useStores } from '@/context/StoresContext';
import { useTrialStatus } from '@/hooks/trial/useTrialStatus';

export const TrialCard = (): ReactElement => {
  const { t } = useTranslation();
  const { openPaywall } = useStores().paywall.getState();
  const status = useTrialStatus();
  const dayCount = status.kind === 'active' ? status.remainingDayCount : TRIAL_DURATION_DAYS;

  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1 overflow-hidden rounded-card px-3.5 py-3">
      <GradientFill />
      <View className="grow basis-40 gap-0.5">
        <Typography variant="heading" color="white">
          {t(`settings.trial.${status.kind}Title`, { count: dayCount })}
        </Typography>
        <Typography variant="caption" color="white">
          {t(`settings.trial.${status.kind}Message`)}
        </Typography>
      </View>
      {status.kind === 'unlocked' ? (
        <Icon name="checkmark-circle" size={32} color="white" />
      ) : (
        <Touchable
          label={t('settings.trial.unlock')}
          onPress={() => openPaywall()}
          className="py-1"
        >
          <View className="min-h-9 justify-center rounded-full bg-surface px-3.5">
            <Typography variant="label" weight="semibold" color="primary">
              {t('settings.trial.unlock')}
            </Typography>
          </View>
        </Touchable>
      )}
    </View>
  );
};
