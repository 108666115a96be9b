import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NameSheet } from '@/components/forms/NameSheet';
import { RenameDeleteMenu } from '@/components/topics/RenameDeleteMenu';
import { MAX_TRY_LIST_NAME_LENGTH } from '@/constants/limits';
import { useDeleteTryList, useUpdateTryList } from '@/hooks/tryLists/tryListMutations';
import type { TryList } from '@/types/tryList';

interface TryListMenuButtonProps {
  tryList: TryList;
  onDeleted: () => void;
}

export const TryListMenuButton = ({ tryList, onDeleted }: TryListMenuButtonProps): ReactElement => {
  const { t } = useTranslation();
  const updateTryList = useUpdateTryList(tryList.id);
  const deleteTryList = useDeleteTryList();

  return (
    <RenameDeleteMenu
      namespace="tryLists"
      entity={tryList}
      deleteMutation={deleteTryList}
      onDeleted={onDeleted}
      renderRenameSheet={onClose => (
        <NameSheet
          title={t('tryLists.renameTitle')}
          initialName={tryList.name}
          maxLength={MAX_TRY_LIST_NAME_LENGTH}
          submitLabel={t('common.rename')}
          onSubmit={name => updateTryList.mutate({ name }, { onSuccess: onClose })}
          onClose={onClose}
        />
      )}
    />
  );
};
