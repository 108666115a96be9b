import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { IconButton } from '@/components/ui/IconButton';
import { Typography } from '@/components/ui/Typography';
import { useUnlockPrice } from '@/hooks/trial/useUnlockPrice';
import type { UnlockRequest } from '@/hooks/trial/useUnlockRequest';

import { PaywallHeader } from './PaywallHeader';
import { UnlockBenefits } from './UnlockBenefits';
import { UnlockNotice } from './UnlockNotice';

interface PurchaseButtonProps {
  request: UnlockRequest;
  priceQuery: UseQueryResult<string>;
}

const PurchaseButton = ({ request, priceQuery }: PurchaseButtonProps): ReactElement => {
  const { t } = useTranslation();

  const handleRetry = (): void => {
    request.reset();
    void priceQuery.refetch();
  };

  if (priceQuery.isPending) {
    return <ActionButton label={t('paywall.loadingPrice')} isBusy onPress={handleRetry} />;
  }
  if (priceQuery.isError) {
    return (
      <ActionButton
        label={t('common.retry')}
        isDisabled={request.isPending}
        onPress={handleRetry}
      />
    );
  }

  const price = priceQuery.data;
  const isPurchasing = request.isPending && request.variables === 'purchase';
  return (
    <ActionButton
      label={isPurchasing ? t('paywall.purchasing') : t('paywall.unlockFor', { price })}
      isBusy={isPurchasing}
      isDisabled={request.isPending}
      onPress={() => request.mutate('purchase')}
    />
  );
};

interface UnlockOfferProps {
  request: UnlockRequest;
  onClose: () => void;
}

export const UnlockOffer = ({ request, onClose }: UnlockOfferProps): ReactElement => {
  const { t } = useTranslation();
  const priceQuery = useUnlockPrice();
  const outcome = request.data ?? (priceQuery.isError ? 'unreachable' : undefined);
  const hasNotice = outcome !== undefined && outcome !== 'purchased';

  return (
    <View className="gap-4">
      <PaywallHeader />
      {/* The notice replaces the benefits, so that the buttons stay visible on a small phone. */}
      {hasNotice ? <UnlockNotice outcome={outcome} /> : <UnlockBenefits />}
      <View className="pt-1">
        <PurchaseButton request={request} priceQuery={priceQuery} />
        <Typography variant="caption" color="textMuted" className="mt-3 text-center">
          {t('paywall.terms')}
        </Typography>
        <ActionButton
          label={t('paywall.restore')}
          variant="plain"
          isBusy={request.isPending && request.variables === 'restore'}
          isDisabled={request.isPending}
          onPress={() => request.mutate('restore')}
        />
      </View>
      <IconButton
        icon="close"
        color="textMuted"
        label={t('common.close')}
        disabled={request.isPending}
        onPress={onClose}
        className="absolute right-0 top-0"
      />
    </View>
  );
};
