import type { ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/RowGroup';
import { MAX_ROWS_PER_PASTE, MAX_SHARED_TEXT_LENGTH } from '@/constants/limits';
import { useServices } from '@/context/ServicesContext';
import { useSnackbar } from '@/hooks/app/useSnackbar';
import { type Chapter, parseChapterList } from '@/utils/time/parseChapterList';

import { ActionRow } from './ActionRow';
import { BLANK_MOMENT, type EditSaveValues, hasText } from './editSaveValues';
import { MomentRow } from './MomentRow';
import { buildChapterRows } from './pastedRows';

export const MomentsField = (): ReactElement => {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showSnackbar = useSnackbar();
  const { control, getValues } = useFormContext<EditSaveValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'moments' });
  const pasteTooLongText = t('edit.pasteTooLong', { maxRowCount: MAX_ROWS_PER_PASTE });

  const showPasteError = (text: string): void =>
    showSnackbar({ text, icon: 'alert-circle-outline' });

  const addMoment = (): void =>
    append(BLANK_MOMENT, { focusName: `moments.${fields.length}.time` });

  const addChapters = (chapters: Chapter[]): void => {
    if (chapters.length === 0) return showPasteError(t('edit.noChapters'));
    if (chapters.length > MAX_ROWS_PER_PASTE) return showPasteError(pasteTooLongText);

    const rows = getValues('moments');
    const newRows = buildChapterRows(chapters, rows);
    if (newRows.length === 0) return showPasteError(t('edit.noNewChapters'));

    const blankRowIndexes = rows.flatMap((row, index) =>
      hasText(row.time, row.label) ? [] : index
    );
    remove(blankRowIndexes);
    append(newRows, { shouldFocus: false });
    showSnackbar({ text: t('edit.chaptersAdded', { count: newRows.length }) });
  };

  const pasteChapters = async (): Promise<void> => {
    // An unreadable clipboard gets the same advice as an empty one.
    const text = await clipboard.readText().catch(() => '');
    if (text.length > MAX_SHARED_TEXT_LENGTH) showPasteError(pasteTooLongText);
    else addChapters(parseChapterList(text));
  };

  return (
    <RowGroup>
      {fields.map((field, index) => (
        <MomentRow
          key={field.id}
          index={index}
          onPasteChapters={addChapters}
          onAddNext={index === fields.length - 1 ? addMoment : undefined}
          onRemove={() => remove(index)}
        />
      ))}
      <ActionRow label={t('saves.add.moments')} onPress={addMoment} />
      <ActionRow
        icon="clipboard-outline"
        label={t('edit.pasteChapters')}
        onPress={() => void pasteChapters()}
      />
    </RowGroup>
  );
};
