import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { NamePickerSource } from '@/components/forms/NamePickerSheet';
import { IconTile } from '@/components/ui/IconTile';
import { useTryListSummaries } from '@/hooks/tryLists/tryListQueries';
import type { TryList } from '@/types/tryList';

import { formatDoneCount } from './formatProgress';
import { NewTryListSheet } from './NewTryListSheet';
import { NoTryListsState } from './NoTryListsState';
import { STATUS_STYLES } from './tryListStyles';

/** Returns the props that list Try Lists in a NamePickerSheet. Render `createSheet` beside it. */
export function useTryListPickerSource(onCreate: (tryList: TryList) => void): {
  source: NamePickerSource;
  createSheet: ReactNode;
} {
  const { t } = useTranslation();
  const tryListsQuery = useTryListSummaries();
  const [initialName, setInitialName] = useState<string | null>(null);

  return {
    source: {
      searchLabel: t('tryLists.find'),
      itemsQuery: tryListsQuery,
      items: (tryListsQuery.data ?? []).map(({ id, name, status, outcomeCounts }) => ({
        id,
        name,
        subtitle:
          status === 'Active' ? formatDoneCount(t, outcomeCounts) : t(`tryLists.status.${status}`),
        leading: <IconTile {...STATUS_STYLES[status]} />,
      })),
      createAction: { label: t('tryLists.newList'), onPress: setInitialName },
      emptyState: <NoTryListsState />,
    },
    createSheet: initialName !== null && (
      <NewTryListSheet
        initialName={initialName}
        onCreate={onCreate}
        onClose={() => setInitialName(null)}
      />
    ),
  };
}
