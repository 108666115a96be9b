import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The data is local, so it is readable offline and changes only through the app's writes.
        networkMode: 'always',
        staleTime: Infinity,
        retry: false,
        // A screen never opens on cached rows, which a form could otherwise write back.
        gcTime: 0,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
