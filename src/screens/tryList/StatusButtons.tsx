import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { BottomBar } from '@/components/ui/BottomBar';
import { useServices } from '@/context/ServicesContext';
import { useUpdateTryList } from '@/hooks/tryLists/tryListMutations';
import type { TryList, TryListStatus } from '@/types/tryList';

const STATUS_TRANSITIONS = {
  Active: [
    { name: 'pause', nextStatus: 'Paused', icon: 'pause', variant: 'secondary' },
    { name: 'complete', nextStatus: 'Completed', icon: 'checkmark', variant: 'primary' },
  ],
  Paused: [
    { name: 'resume', nextStatus: 'Active', icon: 'play', variant: 'primary' },
    { name: 'complete', nextStatus: 'Completed', icon: 'checkmark', variant: 'secondary' },
  ],
  Completed: [{ name: 'reopen', nextStatus: 'Active', icon: 'refresh', variant: 'secondary' }],
} as const;

export const StatusButtons = ({ tryList }: { tryList: TryList }): ReactElement => {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  const updateTryList = useUpdateTryList(tryList.id);

  const changeStatus = (status: TryListStatus): void => {
    const hapticKind = status === 'Completed' ? 'success' : 'selection';
    updateTryList.mutate({ status }, { onSuccess: () => systemUi.playHaptic(hapticKind) });
  };

  return (
    <BottomBar>
      {STATUS_TRANSITIONS[tryList.status].map(({ name, nextStatus, ...buttonProps }) => (
        <ActionButton
          key={name}
          {...buttonProps}
          label={t(`tryLists.transition.${name}`)}
          onPress={() => changeStatus(nextStatus)}
          className="flex-1"
        />
      ))}
    </BottomBar>
  );
};
