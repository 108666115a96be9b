import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import type { Tone } from '@/constants/theme';
import type { IconName } from '@/types/ui';

interface DisclosureRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle?: string;
  paragraphs: readonly string[];
}

/** A row that shows or hides its `paragraphs` when pressed. */
export const DisclosureRow = ({
  icon,
  tone,
  title,
  subtitle,
  paragraphs,
}: DisclosureRowProps): ReactElement => {
  const [isExpanded, setIsExpanded] = useState(false);
  const chevronIcon = isExpanded ? 'chevron-up' : 'chevron-down';

  return (
    <View>
      <Touchable
        label={title}
        accessibilityHint={subtitle}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="py-1"
      >
        <ListRow
          leading={<IconTile icon={icon} tone={tone} />}
          title={title}
          subtitle={subtitle}
          trailing={<Icon name={chevronIcon} size={18} color="textMuted" />}
        />
      </Touchable>
      {isExpanded && (
        <View className="gap-2.5 px-3.5 pb-4">
          {paragraphs.map(paragraph => (
            <Typography key={paragraph} color="textMuted">
              {paragraph}
            </Typography>
          ))}
        </View>
      )}
    </View>
  );
};
