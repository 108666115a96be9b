import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PurposeChips } from '@/components/saves/PurposeChips';
import { TopicPicker } from '@/components/topics/TopicPicker';
import { Section } from '@/components/ui/Section';
import type { SaveContextValues } from '@/utils/forms/saveContextSchema';

import { FormTextField } from './FormTextField';

// The fields that the capture and edit forms share. Each needs a FormProvider above it.

export const PersonalTitleField = ({ placeholder }: { placeholder?: string }): ReactElement => {
  const { t } = useTranslation();
  const { control } = useFormContext<SaveContextValues>();

  return (
    <FormTextField
      control={control}
      name="personalTitle"
      label={t('saves.personalTitle')}
      placeholder={placeholder ?? t('saves.personalTitlePlaceholder')}
      autoCapitalize="sentences"
      returnKeyType="done"
    />
  );
};

export const NoteField = ({ autoFocus }: { autoFocus?: boolean }): ReactElement => {
  const { t } = useTranslation();
  const { control } = useFormContext<SaveContextValues>();

  return (
    <FormTextField
      control={control}
      name="note"
      label={t('saves.note')}
      placeholder={t('saves.notePlaceholder')}
      autoCapitalize="sentences"
      autoFocus={autoFocus}
      multiline
      className="max-h-64 min-h-[88px]"
    />
  );
};

const PurposeField = (): ReactElement => {
  const { field } = useController<SaveContextValues, 'purpose'>({ name: 'purpose' });

  return (
    <PurposeChips
      isSelected={purpose => purpose === field.value}
      onToggle={purpose => field.onChange(purpose === field.value ? null : purpose)}
    />
  );
};

const TopicsField = (): ReactElement => {
  const { field } = useController<SaveContextValues, 'topicIds'>({ name: 'topicIds' });

  return <TopicPicker selectedTopicIds={field.value} onChange={field.onChange} />;
};

/** `isBatch` words the titles for a form that applies to several links. */
export const PurposeAndTopicsSections = ({
  isBatch = false,
}: {
  isBatch?: boolean;
}): ReactElement => {
  const { t } = useTranslation();

  return (
    <>
      <Section title={t(isBatch ? 'capture.purposeForAll' : 'saves.purposeTitle')}>
        <PurposeField />
      </Section>
      <Section title={t(isBatch ? 'capture.topicsForAll' : 'topics.title')}>
        <TopicsField />
      </Section>
    </>
  );
};
