import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useStores } from '@/context/StoresContext';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import type { Services } from '@/services/Services';
import { startServices } from '@/services/startup/startServices';
import { startTrialIfDue } from '@/services/trial/startTrialIfDue';

export function useStartup(adapters: PlatformAdapters): UseQueryResult<Services> {
  const { appState } = useStores();

  return useQuery({
    queryKey: ['startup'],
    queryFn: async () => {
      await appState.getState().loadAppState();
      const services = await startServices(adapters);
      // iCloud restores the database but not AppState. A full disk must not block the launch.
      await Promise.allSettled([startTrialIfDue(services, appState)]);
      return services;
    },
    gcTime: Infinity,
  });
}
