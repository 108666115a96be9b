import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CoverImage } from '@/components/ui/CoverImage';
import { Typography } from '@/components/ui/Typography';
import onions from '@assets/covers/onions.jpg';
import ramen from '@assets/covers/ramen.jpg';
import sourdough from '@assets/covers/sourdough.jpg';

const COVERS = { onions, sourdough, ramen };
const THUMBNAIL_FRAME = { width: 60, height: 60, borderRadius: 12 };

interface RecipeRowProps extends PropsWithChildren {
  recipeId: keyof typeof COVERS;
}

/** An example save in an illustration, with `children` below its title. */
export const RecipeRow = ({ recipeId, children }: RecipeRowProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center gap-3 p-2.5">
      <CoverImage source={COVERS[recipeId]} style={THUMBNAIL_FRAME} />
      <View className="flex-1 items-start gap-1">
        <Typography weight="semibold" numberOfLines={1}>
          {t(`guides.examples.${recipeId}.title`)}
        </Typography>
        {children}
      </View>
    </View>
  );
};
