import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SaveThumbnail } from '@/components/saves/SaveThumbnail';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { HistoryEntry } from '@/types/history';
import { getDisplayCreator } from '@/utils/links/getDisplayCreator';
import { getDisplayTitle } from '@/utils/links/getDisplayTitle';
import { formatTimestamp } from '@/utils/time/formatTimestamp';

interface HistoryRowProps {
  entry: HistoryEntry;
  onPress: () => void;
}

export const HistoryRow = ({ entry, onPress }: HistoryRowProps): ReactElement => {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { save, moment } = entry;
  const title = getDisplayTitle(save);
  const openedTime = formatTime(entry.openedAt);
  const subtitleParts = moment
    ? [t('history.atTime', { time: formatTimestamp(moment.seconds) }), moment.label]
    : [getDisplayCreator(save)];
  const subtitle = subtitleParts.filter(Boolean).join(' · ');

  return (
    <Touchable label={title} accessibilityHint={`${subtitle}, ${openedTime}`} onPress={onPress}>
      <ListRow
        title={title}
        subtitle={subtitle}
        maxLineCount={1}
        leading={<SaveThumbnail save={save} size={48} />}
        trailing={
          <Typography variant="caption" color="textMuted" isTabular>
            {openedTime}
          </Typography>
        }
      />
    </Touchable>
  );
};
