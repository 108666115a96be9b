import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useSnackbar } from '@/hooks/app/useSnackbar';
import { shareAttachment } from '@/services/opening/shareAttachment';
import type { Attachment } from '@/types/saveChildren';

export function useShareAttachment(): (attachment: Attachment) => void {
  const { t } = useTranslation();
  const services = useServices();
  const showSnackbar = useSnackbar();

  return attachment => {
    shareAttachment(services, attachment).catch(() =>
      showSnackbar({ text: t('detail.fileShareError'), icon: 'alert-circle-outline' })
    );
  };
}
