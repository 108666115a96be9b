import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton } from '@/components/ui/ActionButton';
import { FLOATING_SHADOW } from '@/constants/theme';
import { usePasteLink } from '@/hooks/capture/usePasteLink';

export const PasteButton = ({ topicId }: { topicId: string | null }): ReactElement => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const pasteLink = usePasteLink(topicId === null ? [] : [topicId]);

  return (
    <View
      className="absolute right-4 rounded-full"
      style={{ ...FLOATING_SHADOW, bottom: insets.bottom + 12 }}
    >
      <View className="overflow-hidden rounded-full">
        <ActionButton
          label={t('vault.paste')}
          icon="clipboard-outline"
          onPress={pasteLink}
          className="pr-5"
        />
      </View>
    </View>
  );
};
