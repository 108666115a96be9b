import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { CONTENT_TYPES, type ContentType } from '@/types/save';

import type { EditSaveValues } from './editSaveValues';

export const ContentTypeField = ({ storedType }: { storedType: ContentType }): ReactElement => {
  const { t } = useTranslation();
  const { field } = useController<EditSaveValues, 'contentType'>({ name: 'contentType' });

  return (
    <ChipGroup>
      {CONTENT_TYPES.map(contentType => (
        <Chip
          key={contentType}
          label={t(`saves.contentType.${contentType}`)}
          isSelected={contentType === (field.value ?? storedType)}
          onPress={() => field.onChange(contentType === storedType ? null : contentType)}
        />
      ))}
    </ChipGroup>
  );
};
