import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { UiAction } from '@/types/ui';

import { ActionButton } from './ActionButton';
import { StatusPanel, type StatusPanelProps } from './StatusPanel';

interface EmptyStateProps extends Omit<StatusPanelProps, 'children'> {
  action?: UiAction;
}

export const EmptyState = ({ action, ...panelProps }: EmptyStateProps): ReactElement => (
  <View className="grow justify-center px-6 pb-16 pt-3">
    <StatusPanel {...panelProps}>
      {action && <ActionButton {...action} variant="secondary" className="min-w-44 self-center" />}
    </StatusPanel>
  </View>
);
