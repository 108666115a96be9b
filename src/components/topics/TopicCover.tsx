import type { ReactElement } from 'react';

import { CoverImage } from '@/components/ui/CoverImage';
import { TintedView } from '@/components/ui/TintedView';
import { Typography } from '@/components/ui/Typography';
import { usePreviewImage } from '@/hooks/saves/usePreviewImage';
import type { TopicSummary } from '@/types/topic';

interface TopicCoverProps {
  topic: TopicSummary;
  size: number;
}

/** The image of one of the Topic's saves, else the initial of its name. */
export const TopicCover = ({ topic, size }: TopicCoverProps): ReactElement => {
  const image = usePreviewImage(topic.coverImageUrl);
  const frame = { width: size, height: size, borderRadius: Math.round(size / 4) };
  if (image) return <CoverImage {...image} style={frame} />;

  // Destructuring reads a whole code point, where an index would split an emoji.
  const [initial = ''] = topic.name;
  return (
    <TintedView aria-hidden tone="violet" className="items-center justify-center" style={frame}>
      <Typography variant="title" color="violet" allowFontScaling={false}>
        {initial.toUpperCase()}
      </Typography>
    </TintedView>
  );
};
