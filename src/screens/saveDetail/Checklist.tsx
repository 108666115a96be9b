import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useServices } from '@/context/ServicesContext';
import { useUpdateChecklistItem } from '@/hooks/detail/useUpdateChecklistItem';
import type { ChecklistItem } from '@/types/saveChildren';

import { CollapsibleRows } from './CollapsibleRows';

const ChecklistRow = ({ item }: { item: ChecklistItem }): ReactElement => {
  const { systemUi } = useServices();
  const { mutate: updateItem, pendingInput } = useUpdateChecklistItem();
  const isDone = pendingInput?.done ?? item.done;

  const handlePress = (): void => {
    systemUi.playHaptic('selection');
    updateItem({ id: item.id, done: !isDone });
  };

  return (
    <Touchable
      role="checkbox"
      label={item.text}
      aria-checked={isDone}
      onPress={handlePress}
      className="min-h-[52px] flex-row items-center gap-3 px-3.5 py-2"
    >
      <Icon
        name={isDone ? 'checkbox' : 'square-outline'}
        size={24}
        color={isDone ? 'success' : 'textMuted'}
      />
      <Typography
        color={isDone ? 'textMuted' : 'text'}
        className={clsx('flex-1', isDone && 'line-through')}
      >
        {item.text}
      </Typography>
    </Touchable>
  );
};

export const Checklist = ({ items }: { items: readonly ChecklistItem[] }): ReactElement => (
  <CollapsibleRows>
    {items.map(item => (
      <ChecklistRow key={item.id} item={item} />
    ))}
  </CollapsibleRows>
);
