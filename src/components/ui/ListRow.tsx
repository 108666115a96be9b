import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';

const ROW_CLASSES = 'min-h-[52px] flex-row items-center gap-3 px-3.5 py-2';

interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> {
  title: string;
  titleColor?: ColorName;
  /** Limits the title and the subtitle to this many lines each. */
  maxLineCount?: number;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row; pass null for none. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export const ListRow = ({
  title,
  titleColor,
  maxLineCount,
  subtitle,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} color="textMuted" />,
  ...touchableProps
}: ListRowProps): ReactElement => {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Typography weight="medium" color={titleColor} numberOfLines={maxLineCount}>
          {title}
        </Typography>
        {subtitle !== undefined && (
          <Typography variant="caption" color="textMuted" numberOfLines={maxLineCount}>
            {subtitle}
          </Typography>
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;

  return (
    <Touchable
      label={title}
      accessibilityHint={subtitle}
      onPress={() => onPress()}
      className={ROW_CLASSES}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
};
