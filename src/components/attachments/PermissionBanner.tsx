import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useServices } from '@/context/ServicesContext';

interface PermissionBannerProps {
  title: string;
  message: string;
}

/** Explains a denied permission, and links to the app's page in the system settings. */
export const PermissionBanner = ({ title, message }: PermissionBannerProps): ReactElement => {
  const { t } = useTranslation();
  const { linkOpener } = useServices();

  return (
    <Banner
      tone="warning"
      icon="lock-closed"
      title={title}
      message={message}
      action={{
        label: t('attachments.openSettings'),
        onPress: () => void linkOpener.openSystemSettings(),
      }}
    />
  );
};
