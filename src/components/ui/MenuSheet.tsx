import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/theme';
import type { IconName, UiAction } from '@/types/ui';

import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { ModalSheet } from './ModalSheet';
import { RowGroup } from './RowGroup';
import { SelectionMark } from './SelectionMark';
import { SheetHeader } from './SheetHeader';

export interface MenuItem extends UiAction {
  icon?: IconName;
  tone?: Tone;
  subtitle?: string;
  /** Makes the item a radio button. */
  isSelected?: boolean;
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  onClose: () => void;
}

/** A list of actions or choices. Pressing one closes the sheet, then runs it. */
export const MenuSheet = ({ title, items, onClose }: MenuSheetProps): ReactElement => (
  <ModalSheet onClose={onClose}>
    <View className="gap-2">
      <SheetHeader title={title} />
      <RowGroup>
        {items.map(({ label, icon, tone = 'primary', subtitle, isSelected, onPress }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={subtitle}
            role={isSelected === undefined ? 'button' : 'radio'}
            aria-checked={isSelected}
            leading={icon && <IconTile icon={icon} tone={tone} />}
            trailing={isSelected === undefined ? null : <SelectionMark isSelected={isSelected} />}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </View>
  </ModalSheet>
);
