import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import type { SkippedRow, SkipReason } from '@/services/bookmarks/bookmarkTypes';
import type { IconName } from '@/types/ui';
import { groupByKey } from '@/utils/collections/groupByKey';

const MAX_LISTED_ROW_COUNT = 5;

const REASON_ICONS: Record<SkipReason, IconName> = {
  noLink: 'unlink',
  notWebLink: 'ban',
  linkTooLong: 'resize',
  extraCells: 'grid',
};

function formatRowNumbers(rows: readonly SkippedRow[]): string {
  const rowNumbers = rows.slice(0, MAX_LISTED_ROW_COUNT).map(row => row.rowNumber);
  return rowNumbers.join(', ') + (rows.length > MAX_LISTED_ROW_COUNT ? '…' : '');
}

interface SkippedRowsSummaryProps {
  skippedRows: readonly SkippedRow[];
}

/** Counts the skipped rows of a bookmark file by reason. Renders nothing when there are none. */
export const SkippedRowsSummary = ({
  skippedRows,
}: SkippedRowsSummaryProps): ReactElement | null => {
  const { t } = useTranslation();
  if (skippedRows.length === 0) return null;

  const rowsByReason = groupByKey(skippedRows, row => row.reason);
  return (
    <Section title={t('bookmarks.skippedTitle')}>
      <RowGroup>
        {Array.from(rowsByReason, ([reason, rows]) => (
          <ListRow
            key={reason}
            leading={<IconTile icon={REASON_ICONS[reason]} tone="warning" />}
            title={t(`bookmarks.skipped.${reason}`, { count: rows.length })}
            subtitle={t(rows.length === 1 ? 'bookmarks.rowNumber' : 'bookmarks.rowNumbers', {
              rowNumbers: formatRowNumbers(rows),
            })}
          />
        ))}
      </RowGroup>
    </Section>
  );
};
