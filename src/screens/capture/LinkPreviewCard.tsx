import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MissingPreviewRow } from '@/components/saves/MissingPreviewRow';
import { SaveByline } from '@/components/saves/SaveByline';
import { SaveThumbnail } from '@/components/saves/SaveThumbnail';
import { CoverImage } from '@/components/ui/CoverImage';
import { RowGroup } from '@/components/ui/RowGroup';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Typography } from '@/components/ui/Typography';
import { usePreviewImage } from '@/hooks/saves/usePreviewImage';
import type { PreviewResponse } from '@/types/preview';
import type { SaveHeadline } from '@/types/save';
import { getDisplayTitle } from '@/utils/links/getDisplayTitle';
import type { ParsedLink } from '@/utils/links/parseLink';
import { buildDraftSave } from '@/utils/saves/buildDraftSave';
import { getSharedSeconds } from '@/utils/saves/getSharedSeconds';
import { hasPreview } from '@/utils/saves/hasPreview';

import { SharedMomentField } from './SharedMomentField';

const IMAGE_FRAME = { width: 112, height: 84, borderRadius: 12 };

const PreviewSkeleton = ({ save }: { save: SaveHeadline }): ReactElement => (
  <Skeleton className="flex-row items-center gap-3 p-3">
    <SkeletonBlock className="h-[84px] w-28" />
    <View className="flex-1 gap-2">
      <SkeletonBlock className="h-3.5" />
      <SkeletonBlock className="h-3.5 w-3/5" />
      <SaveByline save={save} />
    </View>
  </Skeleton>
);

const PreviewHeadline = ({ save }: { save: SaveHeadline }): ReactElement => {
  const image = usePreviewImage(save.imageUrl);

  return (
    <View className="flex-row items-center gap-3 p-3">
      {image ? (
        <CoverImage {...image} style={IMAGE_FRAME} />
      ) : (
        <SaveThumbnail save={{ ...save, imageUrl: null }} size={60} />
      )}
      <View className="flex-1 gap-1.5">
        <Typography weight="semibold" numberOfLines={3}>
          {getDisplayTitle(save)}
        </Typography>
        <SaveByline save={save} />
      </View>
    </View>
  );
};

interface LinkPreviewCardProps {
  link: ParsedLink;
  previewResponse: PreviewResponse | undefined;
  onRefetch: () => void;
}

export const LinkPreviewCard = ({
  link,
  previewResponse,
  onRefetch,
}: LinkPreviewCardProps): ReactElement => {
  const save = buildDraftSave(link, previewResponse);
  const sharedSeconds = getSharedSeconds(link, previewResponse);

  return (
    <RowGroup>
      {previewResponse ? <PreviewHeadline save={save} /> : <PreviewSkeleton save={save} />}
      {previewResponse && !hasPreview(save) && (
        <MissingPreviewRow isLoading={false} onFetch={onRefetch} />
      )}
      {sharedSeconds !== null && <SharedMomentField seconds={sharedSeconds} />}
    </RowGroup>
  );
};
