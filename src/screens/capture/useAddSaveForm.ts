import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type AddSaveValues, createAddSaveSchema } from './addSaveForm';

/** Offers `suggestedTitle` as the personal title until the user types one. */
export function useAddSaveForm(
  suggestedTitle: string,
  topicIds: string[]
): UseFormReturn<AddSaveValues> {
  const { t } = useTranslation();
  const form = useForm<AddSaveValues>({
    resolver: zodResolver(createAddSaveSchema(t)),
    mode: 'onTouched',
    defaultValues: {
      personalTitle: suggestedTitle,
      note: '',
      purpose: null,
      topicIds,
      momentLabel: t('saves.sharedMoment'),
    },
  });
  const { getFieldState, resetField } = form;

  useEffect(() => {
    if (getFieldState('personalTitle').isDirty) return;
    resetField('personalTitle', { defaultValue: suggestedTitle });
  }, [getFieldState, resetField, suggestedTitle]);

  return form;
}
