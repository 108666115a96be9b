import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SaveThumbnail } from '@/components/saves/SaveThumbnail';
import { SourceMark } from '@/components/saves/SourceMark';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { getDisplayCreator } from '@/utils/links/getDisplayCreator';
import { getDisplayTitle } from '@/utils/links/getDisplayTitle';
import { joinSegments } from '@/utils/search/joinSegments';
import type { FieldMatch, MomentMatch, SearchResult } from '@/utils/search/searchTypes';

import { FieldCaption } from './FieldCaption';
import { FieldMatchPanel } from './FieldMatchPanel';
import { HighlightedText } from './HighlightedText';
import { PlayableMoment } from './PlayableMoment';

interface MatchingSaveProps {
  result: SearchResult;
  onOpen: (saveId: string) => void;
  onPlayMoment: (saveId: string, momentId: string) => void;
}

function isMomentMatch(match: FieldMatch): match is MomentMatch {
  return match.moment !== undefined;
}

const ResultHeadline = ({ save, titleSegments }: SearchResult): ReactElement => {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center gap-3 pb-0.5">
      <SaveThumbnail save={save} size={48} />
      <View className="flex-1 gap-1">
        <HighlightedText segments={titleSegments} weight="semibold" />
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <SourceMark sourceKind={save.sourceKind} />
          <Typography
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            className="min-w-20 flex-1"
          >
            {getDisplayCreator(save)}
          </Typography>
          {titleSegments.some(segment => segment.isMatch) && <FieldCaption name="title" />}
          {save.archived && <Badge tone="muted" icon="archive" label={t('saves.archived')} />}
        </View>
      </View>
    </View>
  );
};

/** Opens the save. Its matching moments are separate controls, which play the source. */
export const MatchingSave = ({ result, onOpen, onPlayMoment }: MatchingSaveProps): ReactElement => {
  const { t } = useTranslation();
  const { save, fieldMatches } = result;
  const textMatches = fieldMatches.filter(match => !isMomentMatch(match));
  const matchDescriptions = textMatches.map(
    ({ name, segments }) => `${t(`search.field.${name}`)}: ${joinSegments(segments)}`
  );

  return (
    <Card className="mb-3 pb-1.5">
      <Touchable
        label={getDisplayTitle(save)}
        accessibilityHint={[getDisplayCreator(save), ...matchDescriptions].join(', ')}
        onPress={() => onOpen(save.id)}
        className="gap-2 px-3.5 pb-2 pt-3.5"
      >
        <ResultHeadline {...result} />
        {textMatches.map((match, index) => (
          <FieldMatchPanel key={index} match={match} />
        ))}
      </Touchable>
      {fieldMatches.filter(isMomentMatch).map((match, index) => (
        <PlayableMoment
          key={index}
          match={match}
          onPress={() => onPlayMoment(save.id, match.moment.id)}
        />
      ))}
    </Card>
  );
};
