import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { FieldMatch } from '@/utils/search/searchTypes';

import { FieldCaption } from './FieldCaption';
import { HighlightedText } from './HighlightedText';

export const FieldMatchPanel = ({ match }: { match: FieldMatch }): ReactElement => (
  <View className="flex-row items-center gap-2 rounded-input bg-background px-3 py-2.5">
    <View className="flex-1 gap-0.5">
      <FieldCaption name={match.name} moment={match.moment} />
      <HighlightedText segments={match.segments} />
    </View>
    {match.moment && <Icon name="play-circle" size={30} color="primary" />}
  </View>
);
