import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedCell } from '@/components/ui/GroupedCell';
import { ListRow } from '@/components/ui/ListRow';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { SheetHeader } from '@/components/ui/SheetHeader';
import { TextField } from '@/components/ui/TextField';
import { foldText } from '@/utils/text/foldText';

interface NamedItem {
  id: string;
  name: string;
}

interface NamePickerSheetProps {
  title: string;
  searchLabel: string;
  items: readonly NamedItem[];
  selectedIds: readonly string[];
  onToggle: (id: string) => void;
  onClose: () => void;
}

const NamePicker = (props: NamePickerSheetProps): ReactElement => {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const foldedQuery = foldText(query.trim());
  const matchingItems = props.items.filter(item => foldText(item.name).includes(foldedQuery));

  const renderItem = ({ item, index }: { item: NamedItem; index: number }): ReactElement => {
    const isSelected = props.selectedIds.includes(item.id);
    return (
      <GroupedCell isFirst={index === 0} isLast={index === matchingItems.length - 1}>
        <ListRow
          role="checkbox"
          aria-checked={isSelected}
          title={item.name}
          trailing={<SelectionMark isSelected={isSelected} />}
          onPress={() => props.onToggle(item.id)}
        />
      </GroupedCell>
    );
  };

  return (
    <View className="flex-1 gap-3">
      <SheetHeader
        title={props.title}
        action={{ label: t('common.done'), onPress: props.onClose }}
      />
      <TextField
        icon="search-outline"
        label={props.searchLabel}
        placeholder={props.searchLabel}
        value={query}
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={setQuery}
        onClear={() => setQuery('')}
      />
      <BottomSheetFlatList
        data={matchingItems}
        renderItem={renderItem}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          <EmptyState
            icon="search"
            tone="muted"
            title={t('common.noMatches')}
            message={t('common.noNameMatches')}
          />
        }
      />
    </View>
  );
};

/** A searchable list of names, each with a tick. */
export const NamePickerSheet = (props: NamePickerSheetProps): ReactElement => (
  <ModalSheet isTall onClose={props.onClose}>
    <NamePicker {...props} />
  </ModalSheet>
);
