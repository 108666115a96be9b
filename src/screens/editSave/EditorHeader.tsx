import type { ReactElement } from 'react';
import { type FieldErrors, type FieldPath, get, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TextButton } from '@/components/ui/TextButton';
import { useServices } from '@/context/ServicesContext';
import { useDiscardGuard } from '@/hooks/app/useDiscardGuard';
import { useStackNavigation } from '@/hooks/app/useStackNavigation';
import { useEditSave } from '@/hooks/saves/useEditSave';
import type { SaveAggregate } from '@/types/save';

import { buildSaveChanges } from './buildSaveChanges';
import { areFormValuesEqual, type EditSaveValues } from './editSaveValues';

/** Lists the text fields from the top of the screen to the bottom. */
function listTextFieldNames(values: EditSaveValues): FieldPath<EditSaveValues>[] {
  return [
    'personalTitle',
    'takeaway',
    ...values.moments.flatMap(
      (_, index) => [`moments.${index}.time`, `moments.${index}.label`] as const
    ),
    ...values.stepOrder.map(index => `steps.${index}.text` as const),
    'note',
    ...values.relatedLinks.flatMap(
      (_, index) => [`relatedLinks.${index}.url`, `relatedLinks.${index}.label`] as const
    ),
  ];
}

interface EditorHeaderProps {
  /** The save that the form was opened on. */
  initialSave: SaveAggregate;
  /** Leaving asks first while the form differs from these. */
  storedValues: EditSaveValues;
  isSubmitDisabled: boolean;
  onStored: () => void;
}

/** Submits or discards the form. It watches every value, so that the fields' parent does not. */
export const EditorHeader = ({
  initialSave,
  storedValues,
  isSubmitDisabled,
  onStored,
}: EditorHeaderProps): ReactElement => {
  const { t } = useTranslation();
  const { generateId, systemUi } = useServices();
  const navigation = useStackNavigation();
  const editSave = useEditSave();
  const { control, getValues, handleSubmit, setFocus } = useFormContext<EditSaveValues>();
  const hasChanges = useWatch({
    control,
    compute: (values: EditSaveValues) => !areFormValuesEqual(values, storedValues),
  });
  const { allowExit } = useDiscardGuard(hasChanges);

  const storeValues = (values: EditSaveValues): void =>
    editSave.mutate(
      { saveId: initialSave.id, changes: buildSaveChanges(initialSave, values, generateId) },
      {
        onSuccess: () => {
          systemUi.playHaptic('success');
          allowExit();
          onStored();
        },
      }
    );

  const focusFirstError = (errors: FieldErrors<EditSaveValues>): void => {
    const fieldName = listTextFieldNames(getValues()).find(name => get(errors, name));
    if (fieldName) setFocus(fieldName);
  };

  return (
    <ScreenHeader
      title={t('edit.title')}
      left={
        <TextButton
          label={t('common.cancel')}
          isDisabled={editSave.isPending}
          onPress={navigation.goBack}
        />
      }
      right={
        <TextButton
          label={t('common.done')}
          isDisabled={isSubmitDisabled || editSave.isPending}
          onPress={() => void handleSubmit(storeValues, focusFirstError)()}
        />
      }
    />
  );
};
