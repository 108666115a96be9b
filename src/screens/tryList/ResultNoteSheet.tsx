import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextEntrySheet } from '@/components/forms/TextEntrySheet';
import { MAX_NOTE_LENGTH } from '@/constants/limits';
import { createTextSchema } from '@/utils/forms/createTextSchema';

interface ResultNoteSheetProps {
  /** The name of the list or save that the result belongs to. */
  message: string;
  initialText: string;
  onSubmit: (resultNote: string) => void;
  onClose: () => void;
}

export const ResultNoteSheet = (props: ResultNoteSheetProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <TextEntrySheet
      {...props}
      title={t('tryLists.result')}
      schema={createTextSchema(t, MAX_NOTE_LENGTH)}
      submitLabel={t('tryLists.saveResult')}
      fieldProps={{
        label: t('tryLists.result'),
        placeholder: t('tryLists.resultPlaceholder'),
        multiline: true,
        className: 'max-h-36 min-h-[88px]',
      }}
    />
  );
};
