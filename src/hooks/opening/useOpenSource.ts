import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useSnackbar } from '@/hooks/app/useSnackbar';
import { useVaultMutation } from '@/hooks/data/useVaultMutation';
import { getSourceUrl } from '@/services/opening/getSourceUrl';
import { recordOpenEvent } from '@/services/opening/recordOpenEvent';

import { useLinkActions } from './useLinkActions';

/** Returns a function that opens a save's source, then logs the opening and sets Viewed. */
export function useOpenSource(): (saveId: string, momentId?: string | null) => void {
  const { t } = useTranslation();
  const services = useServices();
  const showSnackbar = useSnackbar();
  const { openLink, reportOpenError } = useLinkActions();
  const { mutate: recordEvent } = useVaultMutation(recordOpenEvent, { isAllowedWhenLocked: true });

  const reportRecordError = (): void =>
    showSnackbar({ text: t('opening.recordError'), icon: 'alert-circle-outline' });

  return (saveId, momentId = null) => {
    const source = { saveId, momentId };
    const handleOpened = (): void => recordEvent(source, { onError: reportRecordError });
    getSourceUrl(services, source).then(url => openLink(url, handleOpened), reportOpenError);
  };
}
