import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TaskProgress } from '@/types/task';

import { ActionButton } from './ActionButton';
import { ProgressBar } from './ProgressBar';
import { Spinner } from './Spinner';
import { StatusPanel, type StatusPanelProps } from './StatusPanel';

interface ProgressPanelProps extends Pick<StatusPanelProps, 'icon' | 'tone' | 'title'> {
  progress: TaskProgress | null;
  onCancel: () => void;
}

/** The running state of a long task. */
export const ProgressPanel = ({
  progress,
  onCancel,
  ...panelProps
}: ProgressPanelProps): ReactElement => {
  const { t } = useTranslation();
  const { completedCount = 0, totalCount = 0 } = progress ?? {};
  const stage = t(`common.taskStage.${progress?.stage ?? 'starting'}`);
  const message =
    totalCount > 0 ? t('common.taskProgress', { stage, completedCount, totalCount }) : stage;

  return (
    <StatusPanel {...panelProps} message={message}>
      <View className="h-5 justify-center px-1">
        {totalCount > 0 ? (
          <ProgressBar label={stage} fraction={completedCount / totalCount} />
        ) : (
          <Spinner />
        )}
      </View>
      <ActionButton
        label={t('common.cancel')}
        variant="plain"
        isDisabled={progress?.stage === 'commit'}
        onPress={onCancel}
      />
    </StatusPanel>
  );
};
