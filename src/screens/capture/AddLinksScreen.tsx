import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PurposeAndTopicsSections } from '@/components/forms/SaveContextFields';
import { ActionButton } from '@/components/ui/ActionButton';
import { BackButton } from '@/components/ui/BackButton';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useServices } from '@/context/ServicesContext';
import { useStores } from '@/context/StoresContext';
import { useDiscardGuard } from '@/hooks/app/useDiscardGuard';
import { useIncomingShareHold } from '@/hooks/app/useIncomingShareHold';
import { useSnackbar } from '@/hooks/app/useSnackbar';
import { useCaptureSaves } from '@/hooks/capture/useCaptureSave';
import { usePreviewLoader } from '@/hooks/capture/usePreviewLoader';
import { buildCapturedSave } from '@/services/capture/buildCapturedSave';
import type { ScreenProps } from '@/types/navigation';
import type { SaveContextValues } from '@/utils/forms/saveContextSchema';

import { LinkCandidateRow } from './LinkCandidateRow';
import { useLinkCandidates } from './useLinkCandidates';

export const AddLinksScreen = ({ route, navigation }: ScreenProps<'AddLinks'>): ReactElement => {
  const { t } = useTranslation();
  const services = useServices();
  const showSnackbar = useSnackbar();
  const captureSaves = useCaptureSaves();
  const { recordCapture } = useStores().capture.getState();
  const previewLoader = usePreviewLoader();
  const { text, purpose = null, topicIds = [] } = route.params;
  const { candidates, status, retry, toggleCandidate } = useLinkCandidates(text, previewLoader);
  const selectedCandidates = candidates.filter(candidate => candidate.isSelected);
  const form = useForm<Pick<SaveContextValues, 'purpose' | 'topicIds'>>({
    defaultValues: { purpose, topicIds },
  });
  const { allowExit } = useDiscardGuard(form.formState.isDirty);
  useIncomingShareHold(true);

  const handleSave = (): void => {
    const currentTime = services.clock.getTime();
    const saves = selectedCandidates.map((candidate, index) =>
      buildCapturedSave(services, {
        ...candidate,
        momentLabel: t('saves.sharedMoment'),
        // One millisecond apart, so that "newest first" lists them in the shared order.
        fields: { ...form.getValues(), createdAt: currentTime - index },
      })
    );
    const handleSuccess = (): void => {
      saves
        .filter((_, index) => !selectedCandidates[index]?.previewResponse)
        .forEach(save => previewLoader.fillPreview(save));
      recordCapture(form.getValues('topicIds'));
      services.systemUi.playHaptic('success');
      showSnackbar({ text: t('capture.linksSaved', { count: saves.length }) });
      allowExit();
      navigation.goBack();
    };
    captureSaves.mutate(saves, { onSuccess: handleSuccess });
  };

  const saveButton = (
    <ActionButton
      label={t('capture.saveLinks', { count: selectedCandidates.length })}
      isDisabled={status !== 'success' || selectedCandidates.length === 0}
      onPress={handleSave}
      className="flex-1"
    />
  );

  return (
    <FormProvider {...form}>
      <ScreenHeader
        title={t('capture.linksFound', { count: candidates.length })}
        left={<BackButton kind="close" />}
      />
      <ScrollScreen footer={saveButton}>
        {status === 'pending' && <ListSkeleton rowCount={Math.min(candidates.length, 8)} />}
        {status === 'error' && <ErrorState onRetry={retry} />}
        {status === 'success' && (
          <RowGroup>
            {candidates.map(candidate => (
              <LinkCandidateRow
                key={candidate.link.url}
                candidate={candidate}
                onToggle={() => toggleCandidate(candidate)}
              />
            ))}
          </RowGroup>
        )}
        <PurposeAndTopicsSections isBatch />
      </ScrollScreen>
    </FormProvider>
  );
};
