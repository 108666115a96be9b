import type { ReactElement } from 'react';

import { Typography } from '@/components/ui/Typography';
import type { TextSegment } from '@/utils/search/searchTypes';

interface HighlightedTextProps {
  segments: readonly TextSegment[];
  weight?: 'regular' | 'semibold';
}

export const HighlightedText = ({ segments, weight }: HighlightedTextProps): ReactElement => (
  <Typography weight={weight} numberOfLines={3}>
    {segments.map(({ text, isMatch }, index) =>
      isMatch ? (
        <Typography key={index} testID="highlight" weight="semibold" className="bg-highlight">
          {text}
        </Typography>
      ) : (
        text
      )
    )}
  </Typography>
);
