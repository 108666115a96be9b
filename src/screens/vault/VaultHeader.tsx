import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useStackNavigation } from '@/hooks/app/useStackNavigation';
import type { VaultCounts } from '@/types/vaultCounts';

import { VaultShortcuts } from './VaultShortcuts';

const SearchButton = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <Touchable
      label={t('common.search')}
      onPress={() => navigation.navigate('Search')}
      className="min-h-12 flex-row items-center gap-2 rounded-input border border-border bg-surface px-3.5"
    >
      <Icon name="search-outline" color="textMuted" />
      <Typography color="textMuted" numberOfLines={1} className="shrink">
        {t('vault.searchPlaceholder')}
      </Typography>
    </Touchable>
  );
};

const SaveCountCaption = ({ counts }: { counts: VaultCounts }): ReactElement => {
  const { t } = useTranslation();
  const unarchivedCount = counts.saveCount - counts.archivedSaveCount;

  return (
    <Typography variant="caption" color="textMuted">
      {counts.saveCount === 0
        ? t('vault.nothingSaved')
        : t('saves.count', { count: unarchivedCount })}
    </Typography>
  );
};

export const VaultHeader = ({ counts }: { counts?: VaultCounts }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <View className="gap-3 pt-2">
      <View className="min-h-[54px] flex-row gap-2">
        <View className="flex-1">
          <Typography variant="display" role="heading" numberOfLines={1} adjustsFontSizeToFit>
            {t('vault.title')}
          </Typography>
          {counts && <SaveCountCaption counts={counts} />}
        </View>
        <View className="flex-row gap-2 pt-1">
          <IconButton
            isOutlined
            icon="time-outline"
            label={t('history.title')}
            onPress={() => navigation.navigate('History')}
          />
          <IconButton
            isOutlined
            icon="settings-outline"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
      </View>
      {counts && counts.saveCount > 0 && <SearchButton />}
      {counts && <VaultShortcuts counts={counts} />}
    </View>
  );
};
