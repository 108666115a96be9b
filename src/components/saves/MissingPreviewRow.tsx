import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { TextButton } from '@/components/ui/TextButton';
import { Typography } from '@/components/ui/Typography';

interface MissingPreviewRowProps {
  isLoading: boolean;
  /** Defaults to "No preview – link kept". */
  message?: string;
  onFetch: () => void;
}

export const MissingPreviewRow = ({
  isLoading,
  message,
  onFetch,
}: MissingPreviewRowProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <View className="min-h-[52px] flex-row items-center gap-3 py-1 pl-3.5 pr-1.5">
      {isLoading ? <Spinner /> : <Icon name="cloud-offline-outline" color="textMuted" />}
      <Typography variant="caption" color="textMuted" className="flex-1">
        {isLoading ? t('saves.fetchingPreview') : (message ?? t('saves.noPreviewLinkKept'))}
      </Typography>
      {!isLoading && (
        <TextButton label={t('saves.fetchPreview')} onPress={onFetch} className="max-w-[48%]" />
      )}
    </View>
  );
};
