import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionBanner } from '@/components/attachments/PermissionBanner';
import { Banner } from '@/components/ui/Banner';
import { MAX_ATTACHMENT_BYTES } from '@/constants/limits';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { PickFailure } from '@/hooks/attachments/useAttachmentPicker';

export const PickFailureBanner = ({ failure }: { failure: PickFailure }): ReactElement => {
  const { t } = useTranslation();
  const maxSize = useFormatters().formatFileSize(MAX_ATTACHMENT_BYTES);

  switch (failure.kind) {
    case 'cameraDenied':
      return (
        <PermissionBanner
          title={t('attachments.cameraDeniedTitle')}
          message={t('attachments.cameraDeniedMessage')}
        />
      );
    case 'pickerError':
      return (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={t('attachments.pickerErrorTitle')}
          message={t('attachments.pickerErrorMessage')}
        />
      );
    case 'filesRejected':
      return (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={t('attachments.rejectedTitle', { count: failure.rejectedFiles.length })}
          message={failure.rejectedFiles
            .map(({ name, reason }) => t(`attachments.rejected.${reason}`, { name, maxSize }))
            .join('\n')}
        />
      );
  }
};
