import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import type { Tone } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/app/useIsNarrowWindow';
import { useStackNavigation } from '@/hooks/app/useStackNavigation';
import type { IconName, UiAction } from '@/types/ui';
import type { VaultCounts } from '@/types/vaultCounts';

interface ShortcutProps extends UiAction {
  caption: string;
  icon: IconName;
  tone: Tone;
}

const Shortcut = ({ label, caption, icon, tone, onPress }: ShortcutProps): ReactElement => {
  const isNarrowWindow = useIsNarrowWindow();

  return (
    <Touchable
      label={label}
      accessibilityHint={caption}
      onPress={onPress}
      className="min-h-[60px] flex-auto flex-row items-center gap-2.5 rounded-card border border-border bg-surface px-3 py-2"
    >
      {!isNarrowWindow && <IconTile icon={icon} tone={tone} />}
      <View className="shrink">
        <Typography weight="semibold" numberOfLines={1}>
          {label}
        </Typography>
        <Typography variant="caption" color="textMuted" numberOfLines={1}>
          {caption}
        </Typography>
      </View>
    </Touchable>
  );
};

export const VaultShortcuts = ({ counts }: { counts: VaultCounts }): ReactElement | null => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  if (counts.saveCount + counts.topicCount + counts.tryListCount === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-3">
      <Shortcut
        label={t('topics.title')}
        caption={t('topics.count', { count: counts.topicCount })}
        icon="albums"
        tone="violet"
        onPress={() => navigation.navigate('Topics')}
      />
      <Shortcut
        label={t('tryLists.title')}
        caption={t('vault.activeTryListCount', { count: counts.activeTryListCount })}
        icon="flask"
        tone="success"
        onPress={() => navigation.navigate('TryLists')}
      />
    </View>
  );
};
