import { clsx } from 'clsx';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/types/ui';

import { BaseTextInput, type BaseTextInputProps } from './BaseTextInput';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export interface TextFieldProps extends BaseTextInputProps {
  icon?: IconName;
  errorMessage?: string;
  /** Shows a clear button while the field has text. */
  onClear?: () => void;
}

function getBorderClass(hasError: boolean, isFocused: boolean): string {
  if (hasError) return 'border-danger';
  return isFocused ? 'border-primary' : 'border-border';
}

export const TextField = ({
  icon,
  errorMessage,
  onClear,
  onFocus,
  onBlur,
  className,
  ...inputProps
}: TextFieldProps): ReactElement => {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const hasClearButton = onClear !== undefined && Boolean(inputProps.value);

  return (
    <View className="gap-1.5">
      <View
        className={clsx(
          'flex-row items-center rounded-input border bg-surface pl-3.5',
          !hasClearButton && 'pr-3.5',
          getBorderClass(Boolean(errorMessage), isFocused)
        )}
      >
        {icon && <Icon name={icon} color="textMuted" />}
        <BaseTextInput
          className={clsx('flex-1 px-0 py-3', icon && 'ml-2', className ?? 'min-h-[46px]')}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {hasClearButton && (
          <IconButton
            icon="close-circle"
            size={18}
            color="textMuted"
            label={t('common.clearText')}
            onPress={onClear}
          />
        )}
      </View>
      <FieldError message={errorMessage} className="px-1" />
    </View>
  );
};
