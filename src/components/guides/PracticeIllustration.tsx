import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatPercent } from '@/components/tryLists/formatProgress';
import { OutcomeBar } from '@/components/tryLists/OutcomeBar';
import { OUTCOME_STYLES } from '@/components/tryLists/tryListStyles';
import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { Typography } from '@/components/ui/Typography';

import { FloatingCard } from './FloatingCard';
import { RecipeRow } from './RecipeRow';

const ENTRIES = [
  { recipeId: 'sourdough', outcome: 'Worked' },
  { recipeId: 'ramen', outcome: 'Tried' },
  { recipeId: 'onions', outcome: 'Planned' },
] as const;

const OUTCOME_COUNTS = { Worked: 1, Tried: 1, Planned: 1, DidntWork: 0, Skipped: 0 };

export const PracticeIllustration = (): ReactElement => {
  const { t } = useTranslation();

  return (
    <FloatingCard>
      <View className="gap-3 p-3.5">
        <View className="flex-row items-center gap-3">
          <IconTile icon="flask" tone="success" />
          <Typography variant="heading" numberOfLines={1} className="flex-1">
            {t('guides.examples.tryList')}
          </Typography>
          <Typography weight="semibold" color="success">
            {formatPercent(t, OUTCOME_COUNTS)}
          </Typography>
        </View>
        <OutcomeBar outcomeCounts={OUTCOME_COUNTS} />
      </View>
      {ENTRIES.map(({ recipeId, outcome }) => (
        <RecipeRow key={recipeId} recipeId={recipeId}>
          <Badge
            label={t(`tryLists.outcome.${outcome}`)}
            tone={OUTCOME_STYLES[outcome].tone}
            icon={OUTCOME_STYLES[outcome].icon}
          />
        </RecipeRow>
      ))}
    </FloatingCard>
  );
};
