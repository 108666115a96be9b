import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useSnackbar } from '@/hooks/app/useSnackbar';
import { getAttachmentUri } from '@/services/attachments/attachmentPaths';
import type { Attachment } from '@/types/saveChildren';

interface SaveToPhotos {
  saveImage: (image: Attachment) => void;
  isSaving: boolean;
  /** True when the last attempt was refused add-only access to the photo library. */
  isPermissionDenied: boolean;
}

export function useSaveToPhotos(): SaveToPhotos {
  const { t } = useTranslation();
  const { fileSystem, photoLibrary, systemUi } = useServices();
  const showSnackbar = useSnackbar();

  const { mutate, isPending, data } = useMutation({
    mutationFn: async ({ localPath }: Attachment): Promise<'saved' | 'denied'> => {
      if (!(await photoLibrary.requestAddPermission())) return 'denied';

      await photoLibrary.addImage(getAttachmentUri(fileSystem, localPath));
      systemUi.playHaptic('success');
      showSnackbar({ text: t('detail.viewer.savedNotice') });
      return 'saved';
    },
    onError: () =>
      showSnackbar({ text: t('detail.viewer.saveError'), icon: 'alert-circle-outline' }),
  });

  return { saveImage: mutate, isSaving: isPending, isPermissionDenied: data === 'denied' };
}
