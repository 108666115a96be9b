import { useTranslation } from 'react-i18next';

import { useSnackbar } from '@/hooks/app/useSnackbar';
import { useVaultMutation } from '@/hooks/data/useVaultMutation';
import { useVaultRead } from '@/hooks/data/useVaultRead';
import { getSourceUrl } from '@/services/opening/getSourceUrl';
import { recordOpenEvent } from '@/services/opening/recordOpenEvent';

import { useLinkActions } from './useLinkActions';

/** Returns a function that opens a save's source, then logs the opening and sets Viewed. */
export function useOpenSource(): (saveId: string, momentId?: string | null) => void {
  const { t } = useTranslation();
  const readVault = useVaultRead();
  const showSnackbar = useSnackbar();
  const { openLink } = useLinkActions();
  const { mutate: recordEvent } = useVaultMutation(recordOpenEvent, { isAllowedWhenLocked: true });

  const reportRecordError = (): void =>
    showSnackbar({ text: t('opening.recordError'), icon: 'alert-circle-outline' });

  return (saveId, momentId = null) => {
    const source = { saveId, momentId };
    const handleOpened = (): void => recordEvent(source, { onError: reportRecordError });
    readVault(
      services => getSourceUrl(services, source),
      url => openLink(url, handleOpened)
    );
  };
}
