import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';

interface RemovableRowProps extends PropsWithChildren {
  errorMessage: string | undefined;
  removeLabel: string;
  onRemove: () => void;
}

/** One row of an editable list: its fields, a remove button, and the error beneath them. */
export const RemovableRow = ({
  errorMessage,
  removeLabel,
  onRemove,
  children,
}: RemovableRowProps): ReactElement => (
  <View className="py-1.5">
    <View className="flex-row items-start pr-0.5">
      {children}
      <IconButton
        icon="remove-circle-outline"
        color="textMuted"
        label={removeLabel}
        onPress={onRemove}
      />
    </View>
    <FieldError message={errorMessage} className="px-3.5 py-1" />
  </View>
);
