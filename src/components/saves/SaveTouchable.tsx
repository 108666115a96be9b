import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import type { SaveSummary } from '@/types/save';
import { getDisplayCreator } from '@/utils/links/getDisplayCreator';
import { getDisplayTitle } from '@/utils/links/getDisplayTitle';

/** The props of both layouts of a save, SaveCard and SaveRow. */
export interface SaveItemProps {
  save: SaveSummary;
  /** A control beside the pressable area, so that screen readers reach it separately. */
  trailing?: ReactNode;
  /** When defined, the item is a checkbox and shows a selection mark. */
  isSelected?: boolean;
  onPress?: () => void;
  /** Starts multi-select. */
  onLongPress?: () => void;
}

interface SaveTouchableProps extends PropsWithChildren, Omit<SaveItemProps, 'trailing'> {
  className?: string;
}

export const SaveTouchable = ({
  save,
  isSelected,
  onPress,
  onLongPress,
  ...viewProps
}: SaveTouchableProps): ReactElement => {
  const { t } = useTranslation();
  if (!onPress) return <View {...viewProps} />;

  const details = [
    t(`saves.sourceKind.${save.sourceKind}`),
    getDisplayCreator(save),
    save.purpose && t(`saves.purpose.${save.purpose}`),
    save.momentCount > 0 && t('saves.momentCount', { count: save.momentCount }),
    t(`saves.viewStatus.${save.viewStatus}`),
  ];

  return (
    <Touchable
      label={getDisplayTitle(save)}
      accessibilityHint={details.filter(Boolean).join(', ')}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      accessibilityActions={onLongPress && [{ name: 'longpress', label: t('selection.select') }]}
      onAccessibilityAction={onLongPress}
      onPress={onPress}
      onLongPress={onLongPress}
      {...viewProps}
    />
  );
};
