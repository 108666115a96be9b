import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { DraftAttachment } from '@/services/attachments/stageAttachments';
import type { Attachment } from '@/types/saveChildren';

import { AttachmentTile } from './AttachmentTile';

interface AttachmentGridProps {
  attachments: readonly DraftAttachment[];
  /** Never called for an attachment whose file is missing. */
  onPress?: (attachment: Attachment) => void;
  /** Adds a remove button to every tile. */
  onRemove?: (attachment: Attachment) => void;
}

export const AttachmentGrid = ({
  attachments,
  onPress,
  onRemove,
}: AttachmentGridProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <View className="-m-1 flex-row flex-wrap">
      {attachments.map(attachment => (
        <View key={attachment.id} className="min-h-28 w-[33.33%] p-1">
          <AttachmentTile
            attachment={attachment}
            onPress={onPress && (() => onPress(attachment))}
          />
          {onRemove && (
            <Touchable
              label={t('attachments.remove', { name: attachment.name })}
              onPress={() => onRemove(attachment)}
              className="absolute right-0 top-0 h-11 w-11 items-end p-2"
            >
              <View className="h-6 w-6 items-center justify-center rounded-full border border-border bg-surfaceMuted">
                <Icon name="close" size={16} />
              </View>
            </Touchable>
          )}
        </View>
      ))}
    </View>
  );
};
