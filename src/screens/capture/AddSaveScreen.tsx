import { type ReactElement, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  NoteField,
  PersonalTitleField,
  PurposeAndTopicsSections,
} from '@/components/forms/SaveContextFields';
import { ActionButton } from '@/components/ui/ActionButton';
import { BackButton } from '@/components/ui/BackButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { useIncomingShareHold } from '@/hooks/app/useIncomingShareHold';
import { usePreviewLoader } from '@/hooks/capture/usePreviewLoader';
import type { ScreenProps } from '@/types/navigation';
import { getSharedSeconds } from '@/utils/saves/getSharedSeconds';

import { DuplicateSheet } from './DuplicateSheet';
import { LinkPreviewCard } from './LinkPreviewCard';
import { LinkTextField } from './LinkTextField';
import { useAddSaveActions } from './useAddSaveActions';
import { useAddSaveForm } from './useAddSaveForm';
import { useLinkField } from './useLinkField';
import { useLinkInspection } from './useLinkInspection';

export const AddSaveScreen = ({ route: { params } }: ScreenProps<'AddSave'>): ReactElement => {
  const { t } = useTranslation();
  const [dismissedDuplicateId, setDismissedDuplicateId] = useState<string | null>(null);
  const linkField = useLinkField(params);
  const parsedText = linkField.result?.kind === 'links' ? linkField.result : null;
  const link = parsedText?.links.length === 1 ? parsedText.links[0] : null;
  const form = useAddSaveForm(linkField.suggestedTitle ?? '', params.topicIds ?? []);

  const previewLoader = usePreviewLoader();
  const inspection = useLinkInspection(link, previewLoader, dismissedDuplicateId);
  const { duplicateSave, previewResponse } = inspection;
  const isDuplicatePromptOpen = duplicateSave !== null && duplicateSave.id !== dismissedDuplicateId;
  const closeDuplicatePrompt = (): void => setDismissedDuplicateId(duplicateSave?.id ?? null);
  const { saveLink, addToExisting, openLinkList } = useAddSaveActions({
    form,
    linkField,
    previewLoader,
    previewResponse,
    onDuplicate: () => setDismissedDuplicateId(null),
    // The prompt would cover the field's error.
    onInvalid: closeDuplicatePrompt,
  });
  useIncomingShareHold(link !== null || linkField.isEdited || form.formState.isDirty);

  const saveButton = (
    <ActionButton
      label={t('capture.save')}
      onPress={() => saveLink({ isDuplicateAllowed: false })}
      className="flex-1"
    />
  );

  return (
    <FormProvider {...form}>
      <ScreenHeader title={t('capture.title')} left={<BackButton kind="close" />} />
      <ScrollScreen footer={saveButton}>
        <View className="gap-3">
          <LinkTextField linkField={linkField} onPasteSeveralLinks={openLinkList} />
          {link && !isDuplicatePromptOpen && (
            <LinkPreviewCard
              link={link}
              previewResponse={previewResponse}
              onRefetch={inspection.refetchPreview}
            />
          )}
        </View>
        <PurposeAndTopicsSections />
        <Section title={t('capture.inYourWords')}>
          <View className="gap-2">
            <PersonalTitleField />
            <NoteField />
          </View>
        </Section>
      </ScrollScreen>
      {link && isDuplicatePromptOpen && (
        <DuplicateSheet
          existingSave={duplicateSave}
          sharedSeconds={getSharedSeconds(link, previewResponse)}
          onAddToExisting={() => addToExisting(duplicateSave.id)}
          onSaveSeparately={() => saveLink({ isDuplicateAllowed: true })}
          onClose={closeDuplicatePrompt}
        />
      )}
    </FormProvider>
  );
};
