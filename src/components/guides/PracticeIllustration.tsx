import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PurposeBadge } from '@/components/saves/PurposeBadge';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Typography } from '@/components/ui/Typography';

import { FloatingCard } from './FloatingCard';
import { RecipeRow } from './RecipeRow';

const ENTRIES = [
  { recipeId: 'sourdough', outcome: 'Worked' },
  { recipeId: 'ramen', outcome: 'Tried' },
  { recipeId: 'onions', outcome: 'Planned' },
] as const;

export const PracticeIllustration = (): ReactElement => {
  const { t } = useTranslation();
  const tryListName = t('guides.examples.tryList');

  return (
    <FloatingCard>
      <View className="gap-3 p-3.5">
        <View className="flex-row items-center gap-3">
          <IconTile icon="flask" tone="success" />
          <Typography variant="heading" numberOfLines={1} className="flex-1">
            {tryListName}
          </Typography>
        </View>
        <ProgressBar label={tryListName} fraction={2 / 3} />
      </View>
      {ENTRIES.map(({ recipeId }) => (
        <RecipeRow key={recipeId} recipeId={recipeId}>
          <PurposeBadge purpose="Try" />
        </RecipeRow>
      ))}
    </FloatingCard>
  );
};
