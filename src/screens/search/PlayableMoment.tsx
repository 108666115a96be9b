import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Touchable } from '@/components/ui/Touchable';
import { joinSegments } from '@/utils/search/joinSegments';
import type { MomentMatch } from '@/utils/search/searchTypes';
import { formatTimestamp } from '@/utils/time/formatTimestamp';

import { FieldMatchPanel } from './FieldMatchPanel';

interface PlayableMomentProps {
  match: MomentMatch;
  onPress: () => void;
}

export const PlayableMoment = ({ match, onPress }: PlayableMomentProps): ReactElement => {
  const { t } = useTranslation();
  const label = joinSegments(match.segments);
  const time = formatTimestamp(match.moment.seconds);

  return (
    <Touchable
      label={t('search.playMoment', { label, time })}
      onPress={onPress}
      className="px-3.5 pb-2"
    >
      <FieldMatchPanel match={match} />
    </Touchable>
  );
};
