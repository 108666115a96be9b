import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PermissionBanner } from '@/components/attachments/PermissionBanner';
import { BackButton } from '@/components/ui/BackButton';
import { IconButton } from '@/components/ui/IconButton';
import { Typography } from '@/components/ui/Typography';
import { useAttachmentFile } from '@/hooks/attachments/useAttachmentFile';
import { useSaveToPhotos } from '@/hooks/detail/useSaveToPhotos';
import { useShareAttachment } from '@/hooks/detail/useShareAttachment';
import type { Attachment } from '@/types/saveChildren';

export const ViewerHeader = ({ image }: { image: Attachment }): ReactElement => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const shareAttachment = useShareAttachment();
  const { saveImage, isSaving, isPermissionDenied } = useSaveToPhotos();
  const isMissing = useAttachmentFile(image).status === 'missing';

  return (
    <View className="absolute left-0 right-0 top-0 bg-black/70" style={{ paddingTop: insets.top }}>
      <View className="flex-row items-center gap-1 px-2 py-1">
        <BackButton kind="close" />
        <Typography weight="semibold" role="heading" numberOfLines={1} className="flex-1">
          {image.name}
        </Typography>
        <IconButton
          icon="share-outline"
          label={t('detail.viewer.share')}
          disabled={isMissing}
          onPress={() => shareAttachment(image)}
        />
        <IconButton
          icon="download-outline"
          label={t('detail.viewer.saveToPhotos')}
          disabled={isMissing || isSaving}
          onPress={() => saveImage(image)}
        />
      </View>
      {isPermissionDenied && (
        <View className="px-4 pb-4">
          <PermissionBanner
            title={t('detail.viewer.permissionTitle')}
            message={t('detail.viewer.permissionMessage')}
          />
        </View>
      )}
    </View>
  );
};
