import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BaseTextInput } from '@/components/ui/BaseTextInput';
import { Icon } from '@/components/ui/Icon';

import type { EditSaveValues } from './editSaveValues';
import { splitLines } from './pastedRows';
import { RemovableRow } from './RemovableRow';
import { WrappingInput } from './WrappingInput';

interface RelatedLinkRowProps {
  index: number;
  onRemove: () => void;
}

export const RelatedLinkRow = ({ index, onRemove }: RelatedLinkRowProps): ReactElement => {
  const { t } = useTranslation();
  const { control, setFocus, trigger } = useFormContext<EditSaveValues>();
  const url = useController({ control, name: `relatedLinks.${index}.url` });
  const label = useController({ control, name: `relatedLinks.${index}.label` });
  const { ref: urlRef, ...urlField } = url.field;
  const { ref: labelRef, ...labelField } = label.field;

  const handleLabelChange = (text: string): void => {
    labelField.onChange(splitLines(text).join(' '));
    // A missing URL stops being an error when the label is cleared too.
    if (url.fieldState.error) void trigger(urlField.name);
  };

  return (
    <RemovableRow
      errorMessage={(url.fieldState.error ?? label.fieldState.error)?.message}
      removeLabel={t('edit.removeLink')}
      onRemove={onRemove}
    >
      <View className="h-11 w-12 items-center justify-center">
        <Icon name="link-outline" color={url.fieldState.error ? 'danger' : 'textMuted'} />
      </View>
      <View className="flex-1">
        <BaseTextInput
          ref={urlRef}
          label={t('edit.linkUrl')}
          placeholder={t('saves.linkPlaceholder')}
          value={urlField.value}
          onChangeText={urlField.onChange}
          onBlur={urlField.onBlur}
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus(labelField.name)}
          className="min-h-11 border-b border-border px-0"
        />
        <WrappingInput
          ref={labelRef}
          label={t('edit.linkLabel')}
          placeholder={t('edit.linkLabelPlaceholder')}
          value={labelField.value}
          onChangeText={handleLabelChange}
          onBlur={labelField.onBlur}
        />
      </View>
    </RemovableRow>
  );
};
