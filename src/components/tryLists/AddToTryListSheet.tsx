import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NamePickerSheet } from '@/components/forms/NamePickerSheet';
import { type AddSavesProps, useAddSavesWithNotice } from '@/hooks/topics/useAddSavesWithNotice';
import { useAddSavesToTryList } from '@/hooks/tryLists/tryEntryMutations';

import { useTryListPickerSource } from './useTryListPickerSource';

export const AddToTryListSheet = (props: AddSavesProps): ReactElement => {
  const { t } = useTranslation();
  const addSavesToTryList = useAddSavesToTryList(props.saveIds);
  const addSaves = useAddSavesWithNotice(addSavesToTryList, props);
  const { source, createSheet } = useTryListPickerSource(({ id, name }) => addSaves(id, name));

  return (
    <>
      <NamePickerSheet
        {...source}
        title={t('tryLists.addTo')}
        pendingId={addSavesToTryList.pendingInput}
        onToggle={addSaves}
        onClose={props.onClose}
      />
      {createSheet}
    </>
  );
};
