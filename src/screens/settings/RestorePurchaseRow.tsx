import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Spinner';
import { useSnackbar } from '@/hooks/app/useSnackbar';
import { useUnlockRequest } from '@/hooks/trial/useUnlockRequest';

export const RestorePurchaseRow = (): ReactElement => {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const request = useUnlockRequest();

  const restorePurchase = async (): Promise<void> => {
    const outcome = await request.mutateAsync('restore');
    showSnackbar(
      outcome === 'purchased'
        ? { text: t('paywall.restored') }
        : { text: t(`paywall.notices.${outcome}.title`), icon: 'alert-circle-outline' }
    );
  };

  return (
    <ListRow
      leading={<IconTile icon="receipt" tone="muted" />}
      title={t('paywall.restore')}
      trailing={request.isPending ? <Spinner /> : undefined}
      disabled={request.isPending}
      onPress={() => void restorePurchase()}
    />
  );
};
