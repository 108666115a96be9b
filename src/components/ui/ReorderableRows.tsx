import { type ReactElement, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { useServices } from '@/context/ServicesContext';

import { Card } from './Card';
import { Icon } from './Icon';
import { ScrollViewRefContext } from './ScrollScreen';

interface DragHandleProps {
  index: number;
  rowCount: number;
  onMove: (toIndex: number) => void;
}

/** Screen readers cannot drag, so the handle offers them "Move up" and "Move down" actions. */
const DragHandle = ({ index, rowCount, onMove }: DragHandleProps): ReactElement => {
  const { t } = useTranslation();
  const actions = [
    { name: 'moveUp', label: t('common.reorder.moveUp'), toIndex: index - 1 },
    { name: 'moveDown', label: t('common.reorder.moveDown'), toIndex: index + 1 },
  ].filter(({ toIndex }) => toIndex >= 0 && toIndex < rowCount);

  return (
    <Sortable.Handle>
      <View
        accessible
        role="button"
        aria-label={t('common.reorder.handle', { position: index + 1, total: rowCount })}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) => {
          const action = actions.find(({ name }) => name === nativeEvent.actionName);
          if (action) onMove(action.toIndex);
        }}
        className="h-11 w-12 items-center justify-center"
      >
        <Icon name="reorder-two-outline" size={22} color="textMuted" />
      </View>
    </Sortable.Handle>
  );
};

interface ReorderableRowsProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  /** The row must render `handle`, outside any pressable. */
  renderRow: (item: Item, index: number, handle: ReactElement) => ReactNode;
  onMove: (fromIndex: number, toIndex: number) => void;
  /** A last row that does not move. */
  footer?: ReactNode;
}

/** A RowGroup whose rows are dragged by a handle. Dragging scrolls the enclosing ScrollScreen. */
export const ReorderableRows = <Item,>({
  items,
  getKey,
  renderRow,
  onMove,
  footer,
}: ReorderableRowsProps<Item>): ReactElement => {
  const { systemUi } = useServices();
  const scrollViewRef = useContext(ScrollViewRefContext);
  const playHaptic = (): void => systemUi.playHaptic('selection');

  const moveRow = (fromIndex: number, toIndex: number): void => {
    if (fromIndex === toIndex) return;
    playHaptic();
    onMove(fromIndex, toIndex);
  };

  const renderItem = ({ item, index }: { item: Item; index: number }): ReactElement => (
    <View className="border-b border-border bg-surface">
      {renderRow(
        item,
        index,
        <DragHandle
          index={index}
          rowCount={items.length}
          onMove={toIndex => moveRow(index, toIndex)}
        />
      )}
    </View>
  );

  return (
    <Card>
      {items.length > 0 && (
        // Without a footer, the negative margin clips the divider of the last row.
        <View className={footer ? undefined : '-mb-px'}>
          <Sortable.Grid
            data={items}
            keyExtractor={getKey}
            renderItem={renderItem}
            scrollableRef={scrollViewRef}
            customHandle
            dragActivationDelay={0}
            overDrag="none"
            enableActiveItemSnap={false}
            activeItemScale={1.02}
            itemEntering={null}
            itemExiting={null}
            itemsLayoutTransitionMode="reorder"
            onDragStart={playHaptic}
            onOrderChange={playHaptic}
            onDragEnd={({ fromIndex, toIndex }) => moveRow(fromIndex, toIndex)}
          />
        </View>
      )}
      {footer}
    </Card>
  );
};
