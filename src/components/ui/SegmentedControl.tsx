import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface SegmentedControlProps<Value extends string> {
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

export const SegmentedControl = <Value extends string>({
  values,
  selectedValue,
  getLabel,
  onChange,
}: SegmentedControlProps<Value>): ReactElement => (
  <View role="radiogroup" className="flex-row rounded-input bg-surfaceMuted px-[3px]">
    {values.map(value => {
      const isSelected = value === selectedValue;
      return (
        <Touchable
          key={value}
          role="radio"
          label={getLabel(value)}
          aria-checked={isSelected}
          onPress={() => onChange(value)}
          className="min-h-11 flex-auto py-[3px]"
        >
          <View
            className={clsx(
              'grow items-center justify-center rounded-[9px] px-2.5',
              isSelected && 'bg-surface'
            )}
          >
            <Typography
              variant="label"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'text' : 'textMuted'}
              className="text-center"
            >
              {getLabel(value)}
            </Typography>
          </View>
        </Touchable>
      );
    })}
  </View>
);
