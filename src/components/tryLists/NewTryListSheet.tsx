import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NameSheet } from '@/components/forms/NameSheet';
import { MAX_TRY_LIST_NAME_LENGTH } from '@/constants/limits';
import { useCreateTryList } from '@/hooks/tryLists/tryListMutations';
import type { TryList } from '@/types/tryList';

interface NewTryListSheetProps {
  initialName?: string;
  onCreate: (tryList: TryList) => void;
  onClose: () => void;
}

export const NewTryListSheet = ({
  initialName,
  onCreate,
  onClose,
}: NewTryListSheetProps): ReactElement => {
  const { t } = useTranslation();
  const createTryList = useCreateTryList();

  const handleCreated = (tryList: TryList): void => {
    onClose();
    onCreate(tryList);
  };

  return (
    <NameSheet
      title={t('tryLists.newList')}
      placeholder={t('tryLists.namePlaceholder')}
      initialName={initialName}
      maxLength={MAX_TRY_LIST_NAME_LENGTH}
      submitLabel={t('tryLists.create')}
      onSubmit={name => createTryList.mutate(name, { onSuccess: handleCreated })}
      onClose={onClose}
    />
  );
};
