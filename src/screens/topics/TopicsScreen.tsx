import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NewTopicSheet } from '@/components/topics/NewTopicSheet';
import { NoTopicsState } from '@/components/topics/NoTopicsState';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useSnackbar } from '@/hooks/app/useSnackbar';
import { useTopicNameValidator } from '@/hooks/topics/useTopicNameValidator';
import { useTopicSummaries } from '@/hooks/topics/useTopicSummaries';
import { useTrialGuard } from '@/hooks/trial/useTrialGuard';

import { TopicRows } from './TopicRows';

export const TopicsScreen = (): ReactElement => {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const runWhenUnlocked = useTrialGuard();
  const topicsQuery = useTopicSummaries();
  const validateName = useTopicNameValidator();
  const [isCreating, setIsCreating] = useState(false);
  const createAction = {
    label: t('topics.newTopic'),
    onPress: (): void => runWhenUnlocked(() => setIsCreating(true)),
  };

  const renderContent = (): ReactElement => {
    if (topicsQuery.isPending) return <ListSkeleton className="px-4 pt-1" />;
    if (topicsQuery.isError) return <ErrorState onRetry={topicsQuery.refetch} />;
    if (topicsQuery.data.length === 0) return <NoTopicsState action={createAction} />;
    return <TopicRows topics={topicsQuery.data} />;
  };

  return (
    <>
      <ScreenHeader
        title={t('topics.title')}
        right={<IconButton {...createAction} icon="add" size={28} color="primary" />}
      />
      {renderContent()}
      {isCreating && (
        <NewTopicSheet
          validateName={validateName}
          onCreate={({ name }) => showSnackbar({ text: t('topics.createdNotice', { name }) })}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
};
