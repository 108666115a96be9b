import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useServices } from '@/context/ServicesContext';

import type { EditSaveValues } from './editSaveForm';
import { MomentRow } from './MomentRow';

export const MomentsField = (): ReactElement => {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const { fields, append, remove } = useFieldArray<EditSaveValues, 'moments'>({ name: 'moments' });

  const addMoment = (): void =>
    append(
      { momentId: generateId(), time: '', label: '', fromLink: false },
      { focusName: `moments.${fields.length}.time` }
    );

  return (
    <RowGroup>
      {fields.map((field, index) => (
        <MomentRow key={field.id} index={index} onRemove={() => remove(index)} />
      ))}
      <ListRow
        leading={<Icon name="add-circle" size={22} color="primary" />}
        title={t('edit.addMoment')}
        titleColor="primary"
        trailing={null}
        onPress={addMoment}
      />
    </RowGroup>
  );
};
