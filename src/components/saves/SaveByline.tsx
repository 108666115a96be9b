import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import type { SaveHeadline } from '@/types/save';
import { getDisplaySubtitle } from '@/utils/links/getDisplaySubtitle';

import { SourceMark } from './SourceMark';

export const SaveByline = ({ save }: { save: SaveHeadline }): ReactElement => {
  const { t } = useTranslation();

  return (
    <View className="shrink flex-row items-center gap-2">
      <SourceMark sourceKind={save.sourceKind} size={20} />
      <Typography variant="caption" color="textMuted" numberOfLines={1} className="shrink">
        {getDisplaySubtitle(save)} · {t(`saves.contentType.${save.contentType}`)}
      </Typography>
    </View>
  );
};
