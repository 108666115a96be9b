import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { TryListStatus } from '@/types/tryList';

import { STATUS_STYLES } from './tryListStyles';

export const StatusBadge = ({ status }: { status: TryListStatus }): ReactElement => {
  const { t } = useTranslation();

  return <Badge label={t(`tryLists.status.${status}`)} tone={STATUS_STYLES[status].tone} />;
};
