import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';

export function useUnlockPrice(): UseQueryResult<string> {
  const { billing } = useServices();

  return useQuery({ queryKey: ['unlockPrice'], queryFn: () => billing.getPrice() });
}
