import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useSnackbar } from '@/hooks/app/useSnackbar';
import type { Services } from '@/services/Services';

type ReadVault = <Data>(
  read: (services: Services) => Promise<Data>,
  onSuccess: (data: Data) => void
) => void;

/** Returns a function that reads once for an event handler, and reports a failure. */
export function useVaultRead(): ReadVault {
  const { t } = useTranslation();
  const services = useServices();
  const showSnackbar = useSnackbar();

  return (read, onSuccess) => {
    read(services).then(onSuccess, () =>
      showSnackbar({ text: t('common.loadErrorTitle'), icon: 'alert-circle-outline' })
    );
  };
}
