import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { useLinkActions } from '@/hooks/opening/useLinkActions';

import type { BrowserPage } from './useBrowserPage';

export const BrowserToolbar = ({ page }: { page: BrowserPage }): ReactElement => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { shareLink, openInSystemBrowser } = useLinkActions();

  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View className="flex-row justify-around py-1">
        <IconButton
          icon="chevron-back"
          label={t('opening.browser.previousPage')}
          disabled={!page.canGoBack}
          onPress={page.goBack}
        />
        <IconButton icon="refresh" label={t('opening.browser.reload')} onPress={page.reload} />
        <IconButton
          icon="share-outline"
          label={t('opening.shareLink')}
          onPress={() => shareLink(page.url)}
        />
        <IconButton
          icon="compass-outline"
          label={t('opening.browser.openInSystemBrowser')}
          onPress={() => openInSystemBrowser(page.url)}
        />
      </View>
    </View>
  );
};
