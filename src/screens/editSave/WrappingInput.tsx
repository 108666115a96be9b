import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import { BaseTextInput, type BaseTextInputProps } from '@/components/ui/BaseTextInput';

/** An input for one line of text that wraps when it is long. Return submits it. */
export const WrappingInput = ({ className, ...inputProps }: BaseTextInputProps): ReactElement => (
  <BaseTextInput
    multiline
    scrollEnabled={false}
    submitBehavior="blurAndSubmit"
    returnKeyType="done"
    autoCapitalize="sentences"
    className={clsx('min-h-11 px-0 py-[11px]', className)}
    {...inputProps}
  />
);
