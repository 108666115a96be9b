import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SaveThumbnail } from '@/components/saves/SaveThumbnail';
import { formatDoneCount, formatPercent } from '@/components/tryLists/formatProgress';
import { OutcomeBar } from '@/components/tryLists/OutcomeBar';
import { StatusBadge } from '@/components/tryLists/StatusBadge';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import type { TryListSummary } from '@/types/tryList';

const COVER_SIZE = 40;

const CoverStack = ({ coverSaves }: Pick<TryListSummary, 'coverSaves'>): ReactElement => {
  if (coverSaves.length === 0) return <IconTile icon="flask" tone="success" size={COVER_SIZE} />;

  return (
    <View className="flex-row">
      {coverSaves.map((save, index) => (
        <View
          key={index}
          className={clsx('rounded-button bg-surface p-0.5', index > 0 && '-ml-[18px]')}
        >
          <SaveThumbnail save={save} size={COVER_SIZE} />
        </View>
      ))}
    </View>
  );
};

interface TryListCardProps {
  tryList: TryListSummary;
  className?: string;
  onPress: () => void;
}

export const TryListCard = ({ tryList, className, onPress }: TryListCardProps): ReactElement => {
  const { t } = useTranslation();
  const { name, status, outcomeCounts, coverSaves } = tryList;
  const caption = formatDoneCount(t, outcomeCounts);

  return (
    <Touchable
      label={name}
      accessibilityHint={`${t(`tryLists.status.${status}`)}, ${caption}`}
      onPress={onPress}
      className={clsx('gap-3 rounded-card border border-border bg-surface p-3.5', className)}
    >
      <View className="flex-row items-center gap-3">
        <CoverStack coverSaves={coverSaves} />
        {/* The badge wraps below a name that needs the whole width. */}
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1.5">
          <View className="max-w-full">
            <Typography variant="button" numberOfLines={2}>
              {name}
            </Typography>
            <Typography variant="caption" color="textMuted">
              {caption}
            </Typography>
          </View>
          <StatusBadge status={status} />
        </View>
      </View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <OutcomeBar outcomeCounts={outcomeCounts} />
        </View>
        <Typography variant="caption" weight="semibold" isTabular className="min-w-10 text-right">
          {formatPercent(t, outcomeCounts)}
        </Typography>
      </View>
    </Touchable>
  );
};
