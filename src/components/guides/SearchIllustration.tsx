import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Typography } from '@/components/ui/Typography';

import { FloatingCard } from './FloatingCard';
import { RecipeRow } from './RecipeRow';

const RECIPE_IDS = ['onions', 'sourdough', 'ramen'] as const;

export const SearchIllustration = (): ReactElement => {
  const { t } = useTranslation();
  const query = t('guides.examples.query');

  return (
    <>
      <FloatingCard>
        <ListRow
          leading={<Icon name="search" color="primary" />}
          title={query}
          trailing={<Icon name="close-circle" size={18} color="textMuted" />}
        />
      </FloatingCard>
      <FloatingCard>
        {RECIPE_IDS.map(recipeId => (
          <RecipeRow key={recipeId} recipeId={recipeId}>
            <Typography variant="label" color="textMuted" numberOfLines={2}>
              {t(`guides.examples.${recipeId}.notePrefix`)}{' '}
              <Typography variant="label" weight="semibold" className="bg-highlight">
                {query}
              </Typography>
            </Typography>
          </RecipeRow>
        ))}
      </FloatingCard>
    </>
  );
};
