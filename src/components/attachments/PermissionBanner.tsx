import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { TextButton } from '@/components/ui/TextButton';
import { TintedView } from '@/components/ui/TintedView';
import { useServices } from '@/context/ServicesContext';

interface PermissionBannerProps {
  title: string;
  message: string;
}

/** Explains a denied permission, and links to the app's page in the system settings. */
export const PermissionBanner = ({ title, message }: PermissionBannerProps): ReactElement => {
  const { t } = useTranslation();
  const { linkOpener } = useServices();

  // Banner's own action sits beside the text, which leaves too little width on a small phone.
  return (
    <TintedView tone="warning" className="rounded-button">
      <Banner tone="warning" icon="lock-closed" title={title} message={message} />
      <TextButton
        label={t('attachments.openSettings')}
        onPress={() => void linkOpener.openSystemSettings()}
        className="-mt-4 ml-10 self-start"
      />
    </TintedView>
  );
};
