import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { MAX_ROWS_PER_PASTE } from '@/constants/limits';
import { useSnackbar } from '@/hooks/app/useSnackbar';

import { type EditSaveValues, hasText } from './editSaveValues';
import { splitLines } from './pastedRows';
import { RemovableRow } from './RemovableRow';
import { WrappingInput } from './WrappingInput';

interface StepRowProps {
  /** The index in the form's `steps`. */
  stepIndex: number;
  /** The visible position, from 1. */
  position: number;
  handle: ReactElement;
  onInsertBelow: (texts: string[]) => void;
  onRemove: () => void;
}

export const StepRow = ({
  stepIndex,
  position,
  handle,
  onInsertBelow,
  onRemove,
}: StepRowProps): ReactElement => {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { control } = useFormContext<EditSaveValues>();
  const { field, fieldState } = useController({ control, name: `steps.${stepIndex}.text` });
  const { ref, value, onChange, onBlur } = field;

  const handleChangeText = (text: string): void => {
    const [firstLine, ...otherLines] = splitLines(text);
    if (otherLines.length >= MAX_ROWS_PER_PASTE) {
      return showSnackbar({ text: t('edit.pasteTooLong', { maxRowCount: MAX_ROWS_PER_PASTE }) });
    }

    onChange(firstLine);
    if (otherLines.length > 0) onInsertBelow(otherLines);
  };

  const handleRemove = (): void => {
    // The value stays in the form, where its text must not fail validation.
    onChange('');
    onRemove();
  };

  return (
    <RemovableRow
      errorMessage={fieldState.error?.message}
      removeLabel={t('edit.removeStep', { position })}
      onRemove={handleRemove}
    >
      {handle}
      <WrappingInput
        ref={ref}
        label={t('edit.step', { position })}
        placeholder={t('edit.stepPlaceholder')}
        value={value}
        onChangeText={handleChangeText}
        onBlur={onBlur}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => (hasText(value) ? onInsertBelow(['']) : Keyboard.dismiss())}
        className="flex-1"
      />
    </RemovableRow>
  );
};
