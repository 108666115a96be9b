import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { BaseTextInput } from '@/components/ui/BaseTextInput';
import { formatTimestamp } from '@/utils/time/formatTimestamp';
import type { Chapter } from '@/utils/time/parseChapterList';

import { type EditSaveValues, hasText } from './editSaveValues';
import { findPastedChapters, splitLines } from './pastedRows';
import { RemovableRow } from './RemovableRow';
import { WrappingInput } from './WrappingInput';

/** Fits `1:02:03` at the default text size. */
const TIME_FIELD_WIDTH = 84;

interface MomentRowProps {
  index: number;
  onPasteChapters: (chapters: Chapter[]) => void;
  /** Set on the last row, where Return in a filled label starts the next moment. */
  onAddNext: (() => void) | undefined;
  onRemove: () => void;
}

export const MomentRow = ({
  index,
  onPasteChapters,
  onAddNext,
  onRemove,
}: MomentRowProps): ReactElement => {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { control, setFocus, trigger } = useFormContext<EditSaveValues>();
  const time = useController({ control, name: `moments.${index}.time` });
  const label = useController({ control, name: `moments.${index}.label` });
  const { ref: timeRef, ...timeField } = time.field;
  const { ref: labelRef, ...labelField } = label.field;
  const canAddNext = onAddNext !== undefined && hasText(labelField.value);

  const handleTimeChange = (text: string): void => {
    const chapters = findPastedChapters(timeField.value, text);
    const [firstChapter] = chapters;
    if (chapters.length > 1) {
      onPasteChapters(chapters);
    } else if (firstChapter?.label && !hasText(timeField.value, labelField.value)) {
      timeField.onChange(formatTimestamp(firstChapter.seconds));
      labelField.onChange(firstChapter.label);
    } else {
      timeField.onChange(text);
    }
  };

  const handleLabelChange = (text: string): void => {
    const lines = splitLines(text);
    // A label of one line can mention times, as in "Compare 1:35 with 4:10".
    const chapters =
      lines.filter(line => hasText(line)).length > 1
        ? findPastedChapters(labelField.value, text)
        : [];
    if (chapters.length > 1) return onPasteChapters(chapters);

    labelField.onChange(lines.join(' '));
    // A missing time stops being an error when the label is cleared too.
    if (time.fieldState.error) void trigger(timeField.name);
  };

  return (
    <RemovableRow
      errorMessage={(time.fieldState.error ?? label.fieldState.error)?.message}
      removeLabel={t('edit.removeMoment')}
      onRemove={onRemove}
    >
      <View className="ml-3.5 mr-3" style={{ width: TIME_FIELD_WIDTH * fontScale }}>
        <BaseTextInput
          ref={timeRef}
          label={t('edit.momentTime')}
          placeholder="0:00"
          value={timeField.value}
          onChangeText={handleTimeChange}
          onBlur={timeField.onBlur}
          // The numeric keypads have no colon. Android falls back to its default keyboard.
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus(labelField.name)}
          isEmphasized
          className={clsx(
            'min-h-11 rounded-input border bg-background text-center',
            time.fieldState.error ? 'border-danger' : 'border-border'
          )}
        />
      </View>
      <WrappingInput
        ref={labelRef}
        label={t('saves.momentLabel')}
        placeholder={t('edit.momentLabelPlaceholder')}
        value={labelField.value}
        onChangeText={handleLabelChange}
        onBlur={labelField.onBlur}
        selectTextOnFocus={labelField.value === t('saves.sharedMoment')}
        returnKeyType={onAddNext ? 'next' : 'done'}
        submitBehavior={canAddNext ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={canAddNext ? onAddNext : undefined}
        className="flex-1"
      />
    </RemovableRow>
  );
};
