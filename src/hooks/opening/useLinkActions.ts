import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useSnackbar } from '@/hooks/app/useSnackbar';
import { useStackNavigation } from '@/hooks/app/useStackNavigation';
import { selectOpenTarget } from '@/services/opening/selectOpenTarget';

interface LinkActions {
  /** Opens `url` in its provider's app or a browser, then calls `onOpened`. Asks when offline. */
  openLink: (url: string, onOpened?: () => void) => void;
  openInSystemBrowser: (url: string) => void;
  shareLink: (url: string) => void;
}

/** Each action reports its own failure in the snackbar. */
export function useLinkActions(): LinkActions {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useStackNavigation();
  const showSnackbar = useSnackbar();

  const reportError = (text: string): void => showSnackbar({ text, icon: 'alert-circle-outline' });
  const reportOpenError = (): void => reportError(t('opening.openError'));

  async function openInTarget(url: string, onOpened?: () => void): Promise<void> {
    const target = await selectOpenTarget(services, url);
    if (target === 'system') await services.linkOpener.openUrl(url);
    else navigation.navigate('Browser', { url });
    onOpened?.();
  }

  async function openIfOnline(url: string, onOpened?: () => void): Promise<void> {
    if (await services.network.isOnline()) return openInTarget(url, onOpened);

    showSnackbar({
      text: t('common.offline'),
      icon: 'cloud-offline-outline',
      action: {
        label: t('opening.openAnyway'),
        onPress: () => void openInTarget(url, onOpened).catch(reportOpenError),
      },
    });
  }

  return {
    openLink(url, onOpened) {
      openIfOnline(url, onOpened).catch(reportOpenError);
    },
    openInSystemBrowser(url) {
      services.linkOpener.openUrl(url).catch(reportOpenError);
    },
    shareLink(url) {
      services.shareMenu.shareUrl(url).catch(() => reportError(t('opening.shareError')));
    },
  };
}
