import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';

export const MissingFilesBanner = ({ count }: { count: number }): ReactElement | null => {
  const { t } = useTranslation();
  if (count === 0) return null;

  return (
    <Banner
      tone="warning"
      icon="warning"
      title={t('transfer.missingFilesTitle', { count })}
      message={t('transfer.missingFilesMessage')}
    />
  );
};
