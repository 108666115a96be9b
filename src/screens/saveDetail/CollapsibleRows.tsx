import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/RowGroup';
import { TextButton } from '@/components/ui/TextButton';

const MAX_INLINE_ROW_COUNT = 20;
const COLLAPSED_ROW_COUNT = 6;

/** A RowGroup that starts collapsed when it is long, so that the sections below stay in reach. */
export const CollapsibleRows = ({ children: rows }: { children: ReactElement[] }): ReactElement => {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (rows.length <= MAX_INLINE_ROW_COUNT) return <RowGroup>{rows}</RowGroup>;

  return (
    <RowGroup>
      {isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)}
      <TextButton
        label={isExpanded ? t('detail.showFewer') : t('detail.showAll', { rowCount: rows.length })}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </RowGroup>
  );
};
