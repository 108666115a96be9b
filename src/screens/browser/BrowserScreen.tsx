import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorState } from '@/components/ui/ErrorState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useServices } from '@/context/ServicesContext';
import { useBackHandler } from '@/hooks/app/useBackHandler';
import { useLinkActions } from '@/hooks/opening/useLinkActions';
import { getNavigationAction } from '@/services/opening/navigationPolicy';
import type { ScreenProps } from '@/types/navigation';

import { BrowserHeader } from './BrowserHeader';
import { BrowserToolbar } from './BrowserToolbar';
import { useBrowserPage } from './useBrowserPage';

export const BrowserScreen = ({ route, navigation }: ScreenProps<'Browser'>): ReactElement => {
  const { t } = useTranslation();
  const { WebPage } = useServices();
  const { openInSystemBrowser } = useLinkActions();
  const controlsRef = useRef(null);
  const page = useBrowserPage(route.params.url, controlsRef);
  const isFocused = useIsFocused();
  // After a failure Back closes the screen: the first URL can redirect to the same failure.
  useBackHandler(isFocused && page.canGoBack && !page.hasFailed, page.goBack);

  const handleNavigationRequest = (url: string, isTopFrame: boolean): boolean => {
    const action = getNavigationAction(url, isTopFrame);
    if (action === 'external') {
      openInSystemBrowser(url);
      // When the first URL redirects out of the app, only a blank page would stay behind.
      const isBlank = page.title === '' && !page.canGoBack;
      if (isBlank) navigation.goBack();
    }
    return action === 'load';
  };

  const handleOpenWindow = (url: string): void => {
    if (handleNavigationRequest(url, true)) navigation.push('Browser', { url });
  };

  return (
    <View className="flex-1">
      <BrowserHeader title={page.title} url={page.url} />
      <View className="flex-1 overflow-hidden border-t border-border">
        {page.hasFailed ? (
          <ErrorState
            title={t('opening.browser.errorTitle')}
            message={t('opening.browser.errorMessage')}
            onRetry={page.reload}
          />
        ) : (
          <WebPage
            ref={controlsRef}
            url={page.sourceUrl}
            shouldLoadUrl={handleNavigationRequest}
            onOpenWindow={handleOpenWindow}
            {...page.eventHandlers}
          />
        )}
        {!page.hasFailed && page.progress < 1 && (
          // The parent clips the offset bar to a 3-point line.
          <View className="absolute -left-1 -right-1 -top-[5px]">
            <ProgressBar label={t('opening.browser.loading')} fraction={page.progress} />
          </View>
        )}
      </View>
      <BrowserToolbar page={page} />
    </View>
  );
};
