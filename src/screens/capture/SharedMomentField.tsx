import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MomentBadge } from '@/components/saves/MomentBadge';
import { BaseTextInput } from '@/components/ui/BaseTextInput';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';

import type { AddSaveValues } from './addSaveForm';

export const SharedMomentField = ({ seconds }: { seconds: number }): ReactElement => {
  const { t } = useTranslation();
  const { field, fieldState } = useController<AddSaveValues, 'momentLabel'>({
    name: 'momentLabel',
  });
  const { ref, value, onChange, onBlur } = field;

  return (
    <View className="px-3.5">
      <View className="flex-row items-center gap-3">
        <MomentBadge seconds={seconds} />
        <View className="absolute right-0">
          <Icon name="pencil" size={18} color="textMuted" />
        </View>
        <BaseTextInput
          ref={ref}
          label={t('saves.momentLabel')}
          placeholder={t('saves.sharedMoment')}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          selectTextOnFocus
          autoCapitalize="sentences"
          returnKeyType="done"
          className="min-h-[52px] flex-1 pl-0 pr-7"
        />
      </View>
      <FieldError message={fieldState.error?.message} className="pb-2" />
    </View>
  );
};
