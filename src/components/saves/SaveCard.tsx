import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { CoverImage } from '@/components/ui/CoverImage';
import { IconCaption } from '@/components/ui/IconCaption';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Typography } from '@/components/ui/Typography';
import { useFormatters } from '@/hooks/app/useFormatters';
import { usePreviewImage } from '@/hooks/saves/usePreviewImage';
import type { SaveSummary } from '@/types/save';
import { getDisplayTitle } from '@/utils/links/getDisplayTitle';
import { hasPreview } from '@/utils/saves/hasPreview';

import { PurposeBadge } from './PurposeBadge';
import { SaveByline } from './SaveByline';
import { type SaveItemProps, SaveTouchable } from './SaveTouchable';
import { UnviewedDot } from './UnviewedDot';

const IMAGE_HEIGHT = 164;

const CardFooter = ({ save }: { save: SaveSummary }): ReactElement => {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();

  return (
    <View className="flex-row items-center gap-2 pt-0.5">
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
        {save.purpose && <PurposeBadge purpose={save.purpose} />}
        {save.momentCount > 0 && (
          <IconCaption
            icon="play-circle-outline"
            text={t('saves.momentCount', { count: save.momentCount })}
          />
        )}
        {save.checklistItemCount > 0 && (
          <IconCaption
            icon="checkbox-outline"
            text={`${save.doneChecklistItemCount}/${save.checklistItemCount}`}
          />
        )}
        {!hasPreview(save) && (
          <IconCaption icon="cloud-offline-outline" text={t('saves.noPreview')} />
        )}
      </View>
      <Typography variant="caption" color="textMuted">
        {formatAge(save.createdAt)}
      </Typography>
    </View>
  );
};

export const SaveCard = ({ trailing, ...itemProps }: SaveItemProps): ReactElement => {
  const { save, isSelected } = itemProps;
  const image = usePreviewImage(save.imageUrl);

  return (
    <Card>
      <SaveTouchable {...itemProps}>
        {image && <CoverImage {...image} style={{ height: IMAGE_HEIGHT }} />}
        <View className={clsx('gap-1.5 px-3.5 pb-3.5 pt-3', isSelected && 'bg-primarySoft')}>
          <View className="flex-row items-center gap-2 pr-9">
            <SaveByline save={save} />
            {save.viewStatus === 'Unviewed' && <UnviewedDot />}
          </View>
          <Typography variant="heading" numberOfLines={2}>
            {getDisplayTitle(save)}
          </Typography>
          {save.excerpt !== '' && (
            <Typography color="textMuted" numberOfLines={1}>
              {save.excerpt}
            </Typography>
          )}
          <CardFooter save={save} />
          {isSelected !== undefined && (
            <View className="absolute right-3 top-2.5">
              <SelectionMark isSelected={isSelected} />
            </View>
          )}
        </View>
      </SaveTouchable>
      <View className="absolute right-0.5" style={{ top: image ? IMAGE_HEIGHT : 0 }}>
        {trailing}
      </View>
    </Card>
  );
};
