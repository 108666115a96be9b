import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconCaption } from '@/components/ui/IconCaption';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Typography } from '@/components/ui/Typography';
import { getDisplaySubtitle } from '@/utils/links/getDisplaySubtitle';
import { getDisplayTitle } from '@/utils/links/getDisplayTitle';

import { PurposeBadge } from './PurposeBadge';
import { SaveThumbnail } from './SaveThumbnail';
import { type SaveItemProps, SaveTouchable } from './SaveTouchable';
import { SourceMark } from './SourceMark';
import { UnviewedDot } from './UnviewedDot';

export const SaveRow = ({ trailing, ...itemProps }: SaveItemProps): ReactElement => {
  const { save, isSelected } = itemProps;

  return (
    <View className={clsx('flex-row items-center', isSelected && 'bg-primarySoft')}>
      <SaveTouchable {...itemProps} className="flex-1 flex-row items-center gap-3 py-2.5 pl-2.5">
        <SaveThumbnail save={save} />
        <View className="flex-1 gap-1">
          <View className="flex-row items-center gap-2">
            <Typography weight="semibold" numberOfLines={1} className="shrink">
              {getDisplayTitle(save)}
            </Typography>
            {save.viewStatus === 'Unviewed' && <UnviewedDot />}
          </View>
          <View className="min-h-6 flex-row items-center gap-2 overflow-hidden">
            <SourceMark sourceKind={save.sourceKind} />
            {save.purpose && <PurposeBadge purpose={save.purpose} />}
            {save.momentCount > 0 && (
              <IconCaption icon="play-circle-outline" text={String(save.momentCount)} />
            )}
            <Typography variant="caption" color="textMuted" numberOfLines={1} className="flex-1">
              {getDisplaySubtitle(save)}
            </Typography>
          </View>
        </View>
        {isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
      </SaveTouchable>
      <View className="min-w-3">{trailing}</View>
    </View>
  );
};
