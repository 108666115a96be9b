import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  NoteField,
  PersonalTitleField,
  PurposeField,
  TopicsField,
} from '@/components/forms/SaveContextFields';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import { useServices } from '@/context/ServicesContext';
import { useDiscardGuard } from '@/hooks/app/useDiscardGuard';
import { useStackNavigation } from '@/hooks/app/useStackNavigation';
import { useEditSave } from '@/hooks/saves/useEditSave';
import type { SaveAggregate } from '@/types/save';
import { getDisplayTitle } from '@/utils/links/getDisplayTitle';
import { mergeSaves } from '@/utils/saves/mergeSaves';

import { ContentTypeField } from './ContentTypeField';
import {
  buildFormValues,
  buildSaveChanges,
  createEditSaveSchema,
  type EditSaveValues,
} from './editSaveForm';
import { MomentsField } from './MomentsField';

interface SaveEditorProps {
  save: SaveAggregate;
  incomingSave: SaveAggregate | undefined;
}

export const SaveEditor = ({ save, incomingSave }: SaveEditorProps): ReactElement => {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  const navigation = useStackNavigation();
  const editSave = useEditSave();
  const [defaultValues] = useState(() =>
    buildFormValues(incomingSave ? mergeSaves(save, incomingSave) : save)
  );
  const [hasCarriedChanges] = useState(
    () => JSON.stringify(defaultValues) !== JSON.stringify(buildFormValues(save))
  );
  const form = useForm({
    resolver: zodResolver(createEditSaveSchema(t)),
    mode: 'onTouched',
    defaultValues,
  });
  const { allowExit } = useDiscardGuard(form.formState.isDirty || hasCarriedChanges);

  const handleStored = (): void => {
    systemUi.playHaptic('success');
    allowExit();
    // "Add to existing" opens this form with no Save Detail beneath it.
    if (incomingSave) navigation.replace('SaveDetail', { saveId: save.id });
    else navigation.goBack();
  };

  const submitForm = form.handleSubmit((values: EditSaveValues) =>
    editSave.mutate(
      { saveId: save.id, changes: buildSaveChanges(save.id, values) },
      { onSuccess: handleStored }
    )
  );

  return (
    <FormProvider {...form}>
      <ScreenHeader
        title={t('edit.title')}
        left={<TextButton label={t('common.cancel')} onPress={navigation.goBack} />}
        right={<TextButton label={t('common.done')} onPress={() => void submitForm()} />}
      />
      <ScrollScreen>
        <Section title={t('saves.personalTitle')}>
          <PersonalTitleField placeholder={getDisplayTitle({ ...save, personalTitle: null })} />
        </Section>
        <Section title={t('saves.moments')}>
          <MomentsField />
        </Section>
        <Section title={t('saves.note')}>
          <NoteField />
        </Section>
        <Section title={t('saves.purposeTitle')}>
          <PurposeField />
        </Section>
        <Section title={t('topics.title')}>
          <TopicsField />
        </Section>
        <Section title={t('filters.criterion.type')}>
          <ContentTypeField />
        </Section>
      </ScrollScreen>
    </FormProvider>
  );
};
