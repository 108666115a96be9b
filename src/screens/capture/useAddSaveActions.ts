import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useStores } from '@/context/StoresContext';
import { useDiscardGuard } from '@/hooks/app/useDiscardGuard';
import { useStackNavigation } from '@/hooks/app/useStackNavigation';
import { useCaptureSave } from '@/hooks/capture/useCaptureSave';
import type { PreviewLoader } from '@/hooks/capture/usePreviewLoader';
import { buildCapturedSave } from '@/services/capture/buildCapturedSave';
import type { PreviewResponse } from '@/types/preview';
import type { SaveAggregate } from '@/types/save';

import type { AddSaveValues } from './addSaveForm';
import type { LinkField } from './useLinkField';

interface AddSaveInputs {
  form: UseFormReturn<AddSaveValues>;
  linkField: LinkField;
  previewLoader: PreviewLoader;
  previewResponse: PreviewResponse | undefined;
  onDuplicate: () => void;
  onInvalid: () => void;
}

interface AddSaveActions {
  saveLink: (options: { isDuplicateAllowed: boolean }) => void;
  addToExisting: (existingSaveId: string) => void;
  openLinkList: (text: string) => void;
}

/** The three ways forward from Add Save. */
export function useAddSaveActions(inputs: AddSaveInputs): AddSaveActions {
  const { form, linkField, previewLoader, previewResponse, onDuplicate, onInvalid } = inputs;
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useStackNavigation();
  const captureSave = useCaptureSave();
  const { recordCapture } = useStores().capture.getState();
  const { isDirty, dirtyFields } = form.formState;
  const { allowExit } = useDiscardGuard(isDirty || linkField.isEdited);

  const openLinkList = (text: string): void => {
    // The list has no title or note field, so the discard guard asks before either is dropped.
    if (!dirtyFields.personalTitle && !dirtyFields.note) allowExit();
    const { purpose, topicIds } = form.getValues();
    navigation.replace('AddLinks', { text, purpose, topicIds });
  };

  const submitForm = (onValid: (save: SaveAggregate) => void): void => {
    const result = linkField.confirmText();
    if (result.kind === 'error') return;
    if (result.links.length > 1) return openLinkList(linkField.text);

    const handleValid = ({ momentLabel, ...values }: AddSaveValues): void =>
      onValid(
        buildCapturedSave(services, {
          link: result.links[0],
          previewResponse,
          momentLabel: momentLabel || t('saves.sharedMoment'),
          fields: { ...values, personalTitle: values.personalTitle || null },
        })
      );
    void form.handleSubmit(handleValid, onInvalid)();
  };

  const showStoredSave = (save: SaveAggregate): void => {
    if (!previewResponse) previewLoader.fillPreview(save);
    recordCapture(save.topicIds);
    services.systemUi.playHaptic('success');
    allowExit();
    navigation.replace('SaveDetail', { saveId: save.id });
  };

  return {
    openLinkList,
    saveLink: ({ isDuplicateAllowed }) =>
      submitForm(save =>
        captureSave.mutate(
          { save, isDuplicateAllowed },
          { onSuccess: result => (result === 'saved' ? showStoredSave(save) : onDuplicate()) }
        )
      ),
    addToExisting: saveId =>
      submitForm(save => {
        // A title that came with the share is not the user's own, so it is not carried over.
        const personalTitle = dirtyFields.personalTitle ? save.personalTitle : null;
        allowExit();
        navigation.replace('EditSave', { saveId, incomingSave: { ...save, personalTitle } });
      }),
  };
}
