import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AttachmentGrid } from '@/components/attachments/AttachmentGrid';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Spinner } from '@/components/ui/Spinner';
import { MAX_ATTACHMENT_BYTES } from '@/constants/limits';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { AttachmentPicker } from '@/hooks/attachments/useAttachmentPicker';

import { ActionRow } from './ActionRow';
import type { EditSaveValues } from './editSaveValues';
import { PickFailureBanner } from './PickFailureBanner';

const SOURCE_OPTIONS = [
  { source: 'photoLibrary', icon: 'images', tone: 'primary' },
  { source: 'camera', icon: 'camera', tone: 'success' },
  { source: 'documents', icon: 'folder-open', tone: 'violet' },
] as const;

interface AttachmentsFieldProps {
  picker: AttachmentPicker;
  isMenuInitiallyOpen: boolean;
}

export const AttachmentsField = ({
  picker,
  isMenuInitiallyOpen,
}: AttachmentsFieldProps): ReactElement => {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const { field } = useController<EditSaveValues, 'attachments'>({ name: 'attachments' });
  const [isMenuOpen, setIsMenuOpen] = useState(isMenuInitiallyOpen);

  return (
    <View className="gap-2">
      {field.value.length > 0 && (
        <AttachmentGrid
          attachments={field.value}
          onRemove={({ id }) => field.onChange(field.value.filter(other => other.id !== id))}
        />
      )}
      {picker.failure && (
        <View role="alert" aria-live="polite">
          <PickFailureBanner failure={picker.failure} />
        </View>
      )}
      <Card>
        {picker.isPending ? (
          <ListRow leading={<Spinner />} title={t('attachments.adding')} titleColor="textMuted" />
        ) : (
          <ActionRow
            label={t('saves.add.attachments')}
            hint={t('attachments.sizeHint', { maxSize: formatFileSize(MAX_ATTACHMENT_BYTES) })}
            onPress={() => setIsMenuOpen(true)}
          />
        )}
      </Card>
      {isMenuOpen && (
        <MenuSheet
          title={t('saves.add.attachments')}
          items={SOURCE_OPTIONS.map(({ source, ...appearance }) => ({
            ...appearance,
            label: t(`attachments.source.${source}`),
            onPress: () => picker.pickAttachments(source),
          }))}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
};
