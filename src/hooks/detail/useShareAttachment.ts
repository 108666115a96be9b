import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useSnackbar } from '@/hooks/app/useSnackbar';
import { getAttachmentUri } from '@/services/attachments/attachmentPaths';
import type { Attachment } from '@/types/saveChildren';

export function useShareAttachment(): (attachment: Attachment) => void {
  const { t } = useTranslation();
  const { fileSystem, shareMenu } = useServices();
  const showSnackbar = useSnackbar();

  return ({ localPath, mime }) => {
    shareMenu
      .shareFile(getAttachmentUri(fileSystem, localPath), mime)
      .catch(() =>
        showSnackbar({ text: t('detail.fileShareError'), icon: 'alert-circle-outline' })
      );
  };
}
