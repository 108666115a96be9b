import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PurposeBadge } from '@/components/saves/PurposeBadge';
import { SaveByline } from '@/components/saves/SaveByline';
import { Banner } from '@/components/ui/Banner';
import { CoverImage } from '@/components/ui/CoverImage';
import { Typography } from '@/components/ui/Typography';
import { useArchiveSaves } from '@/hooks/saves/useArchiveSaves';
import { usePreviewImage } from '@/hooks/saves/usePreviewImage';
import type { Save } from '@/types/save';
import { getDisplayTitle } from '@/utils/links/getDisplayTitle';
import { hasPreview } from '@/utils/saves/hasPreview';

import { PreviewRetryCard } from './PreviewRetryCard';

const IMAGE_FRAME = { aspectRatio: 2, borderRadius: 16 };
const MAX_LARGE_TITLE_LENGTH = 100;

export const DetailHeadline = ({ save }: { save: Save }): ReactElement => {
  const { t } = useTranslation();
  const setArchived = useArchiveSaves();
  const image = usePreviewImage(save.imageUrl);
  const hasFailedImage = save.imageUrl !== null && image === null;
  const title = getDisplayTitle(save);

  return (
    <View className="gap-3">
      {save.archived && (
        <Banner
          tone="muted"
          icon="archive"
          title={t('saves.archived')}
          action={{ label: t('saves.restore'), onPress: () => setArchived([save.id], false) }}
        />
      )}
      {image && <CoverImage {...image} style={IMAGE_FRAME} />}
      <View className="gap-1.5">
        <View className="min-h-6 flex-row items-center justify-between gap-2">
          <SaveByline save={save} />
          {save.purpose && <PurposeBadge purpose={save.purpose} />}
        </View>
        <Typography
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
          role="heading"
          selectable
        >
          {title}
        </Typography>
        {save.originalTitle !== null && save.originalTitle !== title && (
          <Typography variant="caption" color="textMuted" selectable>
            {save.originalTitle}
          </Typography>
        )}
      </View>
      {(!hasPreview(save) || hasFailedImage) && (
        <PreviewRetryCard
          save={save}
          message={hasFailedImage ? t('detail.imageUnavailable') : undefined}
        />
      )}
    </View>
  );
};
