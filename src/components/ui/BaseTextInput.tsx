import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { clsx } from 'clsx';
import { cssInterop } from 'nativewind';
import { type ComponentType, type ReactElement, type Ref, useContext } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { IsInSheetContext } from '@/context/IsInSheetContext';
import { useTheme } from '@/context/ThemeContext';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

// The library types its ref as gesture-handler's TextInput, which wraps React Native's.
const SheetTextInput = cssInterop(BottomSheetTextInput as ComponentType<InputProps>, {
  className: 'style',
});

export interface BaseTextInputProps extends Omit<InputProps, 'style'> {
  /** The translated accessible name. */
  label: string;
  isEmphasized?: boolean;
}

/** An input with the app's font and colours but no frame. */
export const BaseTextInput = ({
  label,
  isEmphasized = false,
  className,
  ...inputProps
}: BaseTextInputProps): ReactElement => {
  const { colors, isDark } = useTheme();
  // A sheet moves above the keyboard only for its own input component.
  const Input = useContext(IsInSheetContext) ? SheetTextInput : TextInput;

  return (
    <Input
      aria-label={label}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      textAlignVertical={inputProps.multiline ? 'top' : 'center'}
      className={clsx(
        'min-w-0 text-text',
        isEmphasized ? 'font-semibold' : 'font-regular',
        // A line height shifts the text of a single-line input on iOS.
        inputProps.multiline ? 'text-body' : 'text-[15px]',
        className
      )}
      {...inputProps}
    />
  );
};
