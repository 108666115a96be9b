import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCaption } from '@/components/ui/IconCaption';
import type { IconName } from '@/types/ui';
import type { SearchField, SearchFieldName } from '@/utils/search/searchTypes';
import { formatTimestamp } from '@/utils/time/formatTimestamp';

const FIELD_ICONS: Record<SearchFieldName, IconName> = {
  title: 'text-outline',
  originalTitle: 'text-outline',
  moment: 'play-circle-outline',
  takeaway: 'key-outline',
  note: 'document-text-outline',
  checklist: 'checkbox-outline',
  result: 'flask-outline',
  topic: 'albums-outline',
  creator: 'person-outline',
  link: 'link-outline',
};

export const FieldCaption = ({ name, moment }: Omit<SearchField, 'text'>): ReactElement => {
  const { t } = useTranslation();
  const label = t(`search.field.${name}`);

  return (
    <IconCaption
      icon={FIELD_ICONS[name]}
      text={moment ? `${label} · ${formatTimestamp(moment.seconds)}` : label}
    />
  );
};
