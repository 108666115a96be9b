import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useContentCounts } from '@/hooks/transfer/useContentCounts';

import { CountRow } from './CountRow';

/** Counts the content of the saves with `saveIds`, or without them of the whole vault. */
export const ContentCountCard = ({ saveIds }: { saveIds?: readonly string[] }): ReactElement => {
  const { t } = useTranslation();
  const countsQuery = useContentCounts(saveIds);

  if (countsQuery.isPending) {
    return (
      <Skeleton>
        <SkeletonBlock className="h-[76px]" />
      </Skeleton>
    );
  }
  if (countsQuery.isError) {
    return (
      <Banner
        tone="danger"
        icon="alert-circle"
        title={t('common.loadErrorTitle')}
        action={{ label: t('common.retry'), onPress: () => void countsQuery.refetch() }}
      />
    );
  }

  return (
    <Card>
      <CountRow counts={countsQuery.data} />
    </Card>
  );
};
