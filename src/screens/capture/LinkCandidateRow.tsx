import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SaveThumbnail } from '@/components/saves/SaveThumbnail';
import { Badge } from '@/components/ui/Badge';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { getDisplayCreator } from '@/utils/links/getDisplayCreator';
import { getDisplayHost } from '@/utils/links/getDisplayHost';
import { getDisplayTitle } from '@/utils/links/getDisplayTitle';
import { formatTimestamp } from '@/utils/time/formatTimestamp';

import type { LinkCandidate } from './useLinkCandidates';

interface LinkCandidateRowProps {
  candidate: LinkCandidate;
  onToggle: () => void;
}

/** Appends the path to a title that is only the host, to distinguish the links of one site. */
function getCandidateTitle({ link, headline }: LinkCandidate): string {
  const title = getDisplayTitle(headline);
  return title === getDisplayHost(link.url) ? title + new URL(link.url).pathname : title;
}

export const LinkCandidateRow = ({ candidate, onToggle }: LinkCandidateRowProps): ReactElement => {
  const { t } = useTranslation();
  const { link, headline, previewResponse, duplicateLocation, isSelected } = candidate;
  const title = getCandidateTitle(candidate);
  const isLoading = previewResponse === undefined && duplicateLocation === null;
  const detail =
    link.startSeconds === null
      ? t(`saves.contentType.${headline.contentType}`)
      : t('capture.momentAt', { time: formatTimestamp(link.startSeconds) });
  const duplicateLabel = duplicateLocation && t(`capture.duplicateIn.${duplicateLocation}`);

  return (
    <Touchable
      role="checkbox"
      label={title}
      accessibilityHint={duplicateLabel ?? undefined}
      aria-checked={isSelected}
      onPress={onToggle}
      className="flex-row items-center gap-3 px-3.5 py-2"
    >
      {isLoading ? (
        <SkeletonBlock className="h-[52px] w-[52px]" />
      ) : (
        <SaveThumbnail save={headline} size={52} />
      )}
      <View className="flex-1 items-start gap-0.5">
        <Typography weight="medium" numberOfLines={1}>
          {title}
        </Typography>
        {duplicateLabel ? (
          <Badge tone="warning" label={duplicateLabel} />
        ) : (
          <Typography variant="caption" color="textMuted" numberOfLines={1}>
            {getDisplayCreator(headline)} · {detail}
          </Typography>
        )}
      </View>
      <SelectionMark isSelected={isSelected} />
    </Touchable>
  );
};
