import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/RowGroup';

import { ActionRow } from './ActionRow';
import { BLANK_RELATED_LINK, type EditSaveValues } from './editSaveValues';
import { RelatedLinkRow } from './RelatedLinkRow';

export const RelatedLinksField = (): ReactElement => {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray<EditSaveValues, 'relatedLinks'>({
    name: 'relatedLinks',
  });

  return (
    <RowGroup>
      {fields.map((field, index) => (
        <RelatedLinkRow key={field.id} index={index} onRemove={() => remove(index)} />
      ))}
      <ActionRow
        label={t('edit.addLink')}
        onPress={() =>
          append(BLANK_RELATED_LINK, { focusName: `relatedLinks.${fields.length}.url` })
        }
      />
    </RowGroup>
  );
};
