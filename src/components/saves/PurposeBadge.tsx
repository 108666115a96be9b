import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { PURPOSE_STYLES } from '@/constants/purposeStyles';
import type { Purpose } from '@/types/save';

export const PurposeBadge = ({ purpose }: { purpose: Purpose }): ReactElement => {
  const { t } = useTranslation();
  const { tone, icon } = PURPOSE_STYLES[purpose];

  return <Badge label={t(`saves.purpose.${purpose}`)} tone={tone} icon={icon} />;
};
