import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDoneCount, formatPercent } from '@/components/tryLists/formatProgress';
import { OutcomeBar } from '@/components/tryLists/OutcomeBar';
import { StatusBadge } from '@/components/tryLists/StatusBadge';
import { OUTCOME_STYLES, SEGMENT_ORDER, STATUS_STYLES } from '@/components/tryLists/tryListStyles';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import type { TryListSummary } from '@/types/tryList';

import { ListResultRow } from './ListResultRow';

/** The name, status, progress and result of a list. */
export const TryListOverview = ({ tryList }: { tryList: TryListSummary }): ReactElement => {
  const { t } = useTranslation();
  const { name, status, outcomeCounts } = tryList;

  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <Typography variant="title" role="heading" className="flex-1">
          {name}
        </Typography>
        <StatusBadge status={status} />
      </View>
      <Card className="gap-2.5 px-3.5 pt-3">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Typography variant="display">{formatPercent(t, outcomeCounts)}</Typography>
          <Typography variant="caption" color="textMuted">
            {formatDoneCount(t, outcomeCounts)}
          </Typography>
        </View>
        <OutcomeBar outcomeCounts={outcomeCounts} />
        <View className="flex-row flex-wrap gap-x-3 gap-y-1">
          {SEGMENT_ORDER.filter(outcome => outcomeCounts[outcome] > 0).map(outcome => (
            <View key={outcome} className="flex-row items-center gap-1">
              <Icon name="ellipse" size={10} color={OUTCOME_STYLES[outcome].barColor} />
              <Typography variant="caption" color="textMuted">
                {t(`tryLists.outcomeCount.${outcome}`, { count: outcomeCounts[outcome] })}
              </Typography>
            </View>
          ))}
        </View>
        <ListResultRow tryList={tryList} />
      </Card>
      {status !== 'Active' && (
        <Banner
          {...STATUS_STYLES[status]}
          title={t(`tryLists.readOnly.${status}.title`)}
          message={t(`tryLists.readOnly.${status}.message`)}
        />
      )}
    </View>
  );
};
