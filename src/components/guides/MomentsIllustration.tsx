import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MomentBadge } from '@/components/saves/MomentBadge';
import { CoverImage } from '@/components/ui/CoverImage';
import { ListRow } from '@/components/ui/ListRow';
import guitarCover from '@assets/covers/guitar.jpg';

import { FloatingCard } from './FloatingCard';

const MOMENTS = [
  { id: 'basicRoll', seconds: 95 },
  { id: 'thumb', seconds: 250 },
  { id: 'melody', seconds: 768 },
] as const;

export const MomentsIllustration = (): ReactElement => {
  const { t } = useTranslation();

  return (
    <FloatingCard>
      <CoverImage source={guitarCover} style={{ height: 150 }} />
      {MOMENTS.map(({ id, seconds }) => (
        <ListRow
          key={id}
          leading={<MomentBadge seconds={seconds} />}
          title={t(`guides.examples.${id}`)}
          maxLineCount={1}
        />
      ))}
    </FloatingCard>
  );
};
