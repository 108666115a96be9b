import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { GroupedCell } from '@/components/ui/GroupedCell';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { SearchField } from '@/components/ui/SearchField';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { SheetHeader } from '@/components/ui/SheetHeader';
import { Spinner } from '@/components/ui/Spinner';
import { filterByName } from '@/utils/text/filterByName';

interface NamedItem {
  id: string;
  name: string;
  subtitle?: string;
  leading?: ReactNode;
}

/** What a picker lists, and how it creates a further item. */
export interface NamePickerSource {
  searchLabel: string;
  items: readonly NamedItem[];
  /** The query that loads `items`, for the loading and error states. */
  itemsQuery?: UseQueryResult;
  /** Adds a first row, whose handler receives the search text. */
  createAction?: { label: string; onPress: (initialName: string) => void };
  /** Shown when `items` is empty. */
  emptyState?: ReactElement;
}

interface NamePickerSheetProps extends NamePickerSource {
  title: string;
  /** Shown above the search field. */
  toolbar?: ReactNode;
  /** Makes the rows checkboxes. Without it they are "add" buttons. */
  selectedIds?: readonly string[];
  /** The item whose write is running. It shows a spinner, and every row ignores presses. */
  pendingId?: string;
  onToggle: (id: string, name: string) => void;
  onClose: () => void;
}

const NoItemsState = ({ items, itemsQuery, emptyState }: NamePickerSource): ReactElement => {
  const { t } = useTranslation();
  if (itemsQuery?.isPending) return <ListSkeleton rowCount={3} />;
  if (itemsQuery?.isError) return <ErrorState onRetry={itemsQuery.refetch} />;
  if (items.length === 0 && emptyState) return emptyState;

  return (
    <EmptyState
      icon="search"
      tone="muted"
      title={t('common.noMatches')}
      message={t('common.noNameMatches')}
    />
  );
};

const NamePicker = (props: NamePickerSheetProps): ReactElement => {
  const { selectedIds, pendingId, createAction } = props;
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matchingItems = filterByName(props.items, query);

  const renderMark = (id: string): ReactElement => {
    if (id === pendingId) return <Spinner />;
    if (selectedIds) return <SelectionMark isSelected={selectedIds.includes(id)} />;
    return <Icon name="add-circle-outline" size={24} color="primary" />;
  };

  const renderItem = ({ item, index }: { item: NamedItem; index: number }): ReactElement => (
    <GroupedCell isFirst={index === 0} isLast={index === matchingItems.length - 1}>
      <ListRow
        role={selectedIds ? 'checkbox' : 'button'}
        aria-checked={selectedIds?.includes(item.id)}
        disabled={pendingId !== undefined}
        title={item.name}
        subtitle={item.subtitle}
        leading={item.leading}
        trailing={renderMark(item.id)}
        onPress={() => props.onToggle(item.id, item.name)}
      />
    </GroupedCell>
  );

  const createRow = createAction && (
    <View className="pb-3">
      <GroupedCell isFirst isLast>
        <ListRow
          title={createAction.label}
          titleColor="primary"
          subtitle={query.trim() || undefined}
          maxLineCount={2}
          leading={<IconTile icon="add" tone="primary" />}
          trailing={null}
          onPress={() => createAction.onPress(query.trim())}
        />
      </GroupedCell>
    </View>
  );

  return (
    <View className="flex-1 gap-3">
      <SheetHeader
        title={props.title}
        action={{ label: t(selectedIds ? 'common.done' : 'common.cancel'), onPress: props.onClose }}
      />
      {props.toolbar}
      <SearchField label={props.searchLabel} value={query} onChangeText={setQuery} />
      <BottomSheetFlatList
        data={matchingItems}
        renderItem={renderItem}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={createRow}
        ListEmptyComponent={<NoItemsState {...props} />}
      />
    </View>
  );
};

/** A searchable, virtualised list of names. */
export const NamePickerSheet = (props: NamePickerSheetProps): ReactElement => (
  <ModalSheet isTall onClose={props.onClose}>
    {/* The key resets the search text and scroll offset when the source changes. */}
    <NamePicker key={props.searchLabel} {...props} />
  </ModalSheet>
);
