import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createTextSchema } from '@/utils/forms/createTextSchema';

import { TextEntrySheet } from './TextEntrySheet';

export interface NameSheetProps {
  title: string;
  placeholder?: string;
  initialName?: string;
  maxLength: number;
  submitLabel: string;
  /** Returns an error message for a name that passes the length rules, or undefined. */
  validateName?: (name: string) => string | undefined;
  /** Receives the trimmed name. The sheet stays open, so a failed write loses nothing. */
  onSubmit: (name: string) => void;
  onClose: () => void;
}

/** Asks for the name of a Topic or Try List. */
export const NameSheet = ({
  placeholder,
  initialName = '',
  maxLength,
  validateName,
  ...sheetProps
}: NameSheetProps): ReactElement => {
  const { t } = useTranslation();
  const nameSchema = createTextSchema(t, maxLength)
    .min(1, t('common.nameRequired'))
    .superRefine((name, context) => {
      const errorMessage = validateName?.(name);
      if (errorMessage) context.addIssue(errorMessage);
    });

  return (
    <TextEntrySheet
      {...sheetProps}
      initialText={initialName}
      schema={nameSchema}
      fieldProps={{
        label: t('common.name'),
        placeholder,
        returnKeyType: 'done',
        submitBehavior: 'submit',
      }}
    />
  );
};
