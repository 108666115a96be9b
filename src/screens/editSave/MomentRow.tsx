import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BaseTextInput } from '@/components/ui/BaseTextInput';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';

import type { EditSaveValues } from './editSaveForm';

interface MomentRowProps {
  index: number;
  onRemove: () => void;
}

export const MomentRow = ({ index, onRemove }: MomentRowProps): ReactElement => {
  const { t } = useTranslation();
  const time = useController<EditSaveValues, `moments.${number}.time`>({
    name: `moments.${index}.time`,
  });
  const label = useController<EditSaveValues, `moments.${number}.label`>({
    name: `moments.${index}.label`,
  });
  const { ref: timeRef, ...timeField } = time.field;
  const { ref: labelRef, ...labelField } = label.field;

  return (
    <View className="py-1.5 pl-3.5">
      <View className="flex-row items-center">
        <BaseTextInput
          ref={timeRef}
          label={t('edit.momentTime')}
          placeholder="0:00"
          value={timeField.value}
          onChangeText={timeField.onChange}
          onBlur={timeField.onBlur}
          // The numeric keypads have no colon. Android falls back to its default keyboard.
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          isEmphasized
          className={clsx(
            'min-h-11 w-[84px] rounded-input border bg-background text-center',
            time.fieldState.error ? 'border-danger' : 'border-border'
          )}
        />
        <BaseTextInput
          ref={labelRef}
          label={t('saves.momentLabel')}
          placeholder={t('edit.momentLabelPlaceholder')}
          value={labelField.value}
          onChangeText={labelField.onChange}
          onBlur={labelField.onBlur}
          autoCapitalize="sentences"
          returnKeyType="done"
          className="min-h-11 flex-1 pl-3"
        />
        <IconButton
          icon="remove-circle-outline"
          color="textMuted"
          label={t('edit.removeMoment')}
          onPress={onRemove}
        />
      </View>
      <FieldError
        message={(time.fieldState.error ?? label.fieldState.error)?.message}
        className="pr-3.5 pt-1"
      />
    </View>
  );
};
