import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppLogo } from '@/components/guides/AppLogo';
import { Typography } from '@/components/ui/Typography';
import { TRIAL_DURATION_DAYS } from '@/constants/limits';
import { useVaultCounts } from '@/hooks/saves/useVaultCounts';
import { useTrialStatus } from '@/hooks/trial/useTrialStatus';
import type { TrialStatus } from '@/utils/trial/getTrialStatus';

function getOfferMessage(t: TFunction, status: TrialStatus, saveCount: number): string {
  const trialDayCount = TRIAL_DURATION_DAYS;
  if (status.kind === 'notStarted') return t('paywall.notStartedMessage', { trialDayCount });
  if (status.kind === 'active') {
    return t('paywall.activeMessage', { count: status.remainingDayCount });
  }
  if (saveCount === 0) return t('paywall.endedMessageWithoutCount', { trialDayCount });
  return t('paywall.endedMessage', { trialDayCount, count: saveCount });
}

export const PaywallHeader = (): ReactElement => {
  const { t } = useTranslation();
  const trialStatus = useTrialStatus();
  const saveCount = useVaultCounts().data?.saveCount ?? 0;

  return (
    <View className="items-center gap-1.5 pt-2">
      <AppLogo size={64} />
      <Typography variant="title" role="heading" className="mt-1.5 text-center">
        {trialStatus.kind === 'ended' ? t('paywall.endedTitle') : t('paywall.trialTitle')}
      </Typography>
      <Typography color="textMuted" className="text-center">
        {getOfferMessage(t, trialStatus, saveCount)}
      </Typography>
    </View>
  );
};
