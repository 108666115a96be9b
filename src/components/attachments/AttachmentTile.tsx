import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { CoverImage } from '@/components/ui/CoverImage';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import type { Tone } from '@/constants/theme';
import { useAttachmentFile } from '@/hooks/attachments/useAttachmentFile';
import type { DraftAttachment } from '@/services/attachments/stageAttachments';
import type { IconName } from '@/types/ui';

interface FileIcon {
  icon: IconName;
  tone: Tone;
}

function getFileIcon(mime: string): FileIcon {
  if (mime === 'application/pdf') return { icon: 'document-text', tone: 'danger' };
  if (mime.startsWith('audio/')) return { icon: 'musical-notes', tone: 'violet' };
  if (mime.startsWith('video/')) return { icon: 'videocam', tone: 'pink' };
  if (mime.startsWith('image/')) return { icon: 'image', tone: 'success' };
  return { icon: 'document', tone: 'primary' };
}

const FileCard = ({ caption, ...fileIcon }: FileIcon & { caption: string }): ReactElement => (
  <Card className="grow items-center justify-center gap-1.5 px-1 py-2">
    <IconTile {...fileIcon} />
    <Typography
      variant="caption"
      color="textMuted"
      numberOfLines={2}
      className="max-w-full text-center"
    >
      {caption}
    </Typography>
  </Card>
);

interface AttachmentTileProps {
  attachment: DraftAttachment;
  onPress?: () => void;
}

/** Fills the height of its parent. An image that cannot be decoded is drawn as a file. */
export const AttachmentTile = ({ attachment, onPress }: AttachmentTileProps): ReactElement => {
  const { t } = useTranslation();
  const file = useAttachmentFile(attachment);
  const [hasImageError, setHasImageError] = useState(false);
  const { kind, mime, name } = attachment;

  if (file.status === 'checking') return <View className="grow rounded-card bg-surfaceMuted" />;
  if (file.status === 'missing') {
    return (
      <View accessible accessibilityHint={name} className="grow">
        <FileCard icon="alert-circle-outline" tone="muted" caption={t('attachments.unavailable')} />
      </View>
    );
  }

  const content =
    kind === 'image' && !hasImageError ? (
      <Card className="grow">
        <CoverImage
          source={file.displayUri}
          style={{ position: 'absolute', inset: 0 }}
          onError={() => setHasImageError(true)}
        />
      </Card>
    ) : (
      <FileCard {...getFileIcon(mime)} caption={name} />
    );

  return onPress ? (
    <Touchable label={name} onPress={onPress} className="grow">
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={name} className="grow">
      {content}
    </View>
  );
};
