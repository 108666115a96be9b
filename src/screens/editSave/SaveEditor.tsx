import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/FormTextField';
import {
  NoteField,
  PersonalTitleField,
  PurposeAndTopicsSections,
} from '@/components/forms/SaveContextFields';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { useStackNavigation } from '@/hooks/app/useStackNavigation';
import { useAttachmentPicker } from '@/hooks/attachments/useAttachmentPicker';
import type { EditSection } from '@/types/navigation';
import type { SaveAggregate } from '@/types/save';
import { getDisplayTitle } from '@/utils/links/getDisplayTitle';
import { mergeSaves } from '@/utils/saves/mergeSaves';

import { AttachmentsField } from './AttachmentsField';
import { ChecklistField } from './ChecklistField';
import { ContentTypeField } from './ContentTypeField';
import { createEditSaveSchema } from './createEditSaveSchema';
import { EditorHeader } from './EditorHeader';
import { buildFormValues } from './editSaveValues';
import { FormSection } from './FormSection';
import { MomentsField } from './MomentsField';
import { findNewMomentField, prepareSection } from './prepareSection';
import { RelatedLinksField } from './RelatedLinksField';
import { useDeferredFocus } from './useDeferredFocus';

interface SaveEditorProps {
  save: SaveAggregate;
  section: EditSection | undefined;
  incomingSave: SaveAggregate | undefined;
}

export const SaveEditor = ({ save, section, incomingSave }: SaveEditorProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [storedValues] = useState(() => buildFormValues(save));
  const [initialSave] = useState(() => (incomingSave ? mergeSaves(save, incomingSave) : save));
  const { defaultValues, focusedFieldName } = prepareSection(buildFormValues(initialSave), section);
  const form = useForm({
    resolver: zodResolver(createEditSaveSchema(t)),
    mode: 'onTouched',
    defaultValues,
    // The library would focus in mount order, in which a new row comes after every other field.
    shouldFocusError: false,
  });
  const picker = useAttachmentPicker(save.id, attachments =>
    form.setValue('attachments', [...form.getValues('attachments'), ...attachments])
  );
  useDeferredFocus(form.setFocus, focusedFieldName ?? findNewMomentField(save, initialSave));

  const handleStored = (): void => {
    // "Add to existing" opens this form above whichever screen received the share.
    const previousParams = navigation.getState().routes.at(-2)?.params ?? {};
    if ('saveId' in previousParams && previousParams.saveId === save.id) navigation.goBack();
    else navigation.replace('SaveDetail', { saveId: save.id });
  };

  return (
    <FormProvider {...form}>
      <EditorHeader
        initialSave={initialSave}
        storedValues={storedValues}
        isSubmitDisabled={picker.isPending}
        onStored={handleStored}
      />
      <ScrollScreen>
        <Section title={t('saves.personalTitle')}>
          <PersonalTitleField placeholder={getDisplayTitle({ ...save, personalTitle: null })} />
        </Section>
        <FormSection title={t('saves.takeaway')} isInitial={section === 'takeaway'}>
          <FormTextField
            control={form.control}
            name="takeaway"
            label={t('saves.takeaway')}
            placeholder={t('edit.takeawayPlaceholder')}
            autoCapitalize="sentences"
            multiline
            className="max-h-64 min-h-[66px]"
          />
        </FormSection>
        <FormSection title={t('saves.moments')} isInitial={section === 'moments'}>
          <MomentsField />
        </FormSection>
        <FormSection title={t('saves.checklist')} isInitial={section === 'checklist'}>
          <ChecklistField />
        </FormSection>
        <FormSection title={t('saves.note')} isInitial={section === 'note'}>
          <NoteField />
        </FormSection>
        <FormSection title={t('saves.attachments')} isInitial={section === 'attachments'}>
          <AttachmentsField picker={picker} isMenuInitiallyOpen={section === 'attachments'} />
        </FormSection>
        <FormSection title={t('saves.relatedLinks')} isInitial={section === 'relatedLinks'}>
          <RelatedLinksField />
        </FormSection>
        <PurposeAndTopicsSections />
        <Section title={t('filters.criterion.type')}>
          <ContentTypeField storedType={save.contentType} />
        </Section>
      </ScrollScreen>
    </FormProvider>
  );
};
