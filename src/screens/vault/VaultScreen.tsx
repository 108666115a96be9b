import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SaveBrowser } from '@/components/saveBrowser/SaveBrowser';
import { SaveListSkeleton } from '@/components/saveBrowser/SaveListSkeleton';
import { ErrorState } from '@/components/ui/ErrorState';
import { useVaultCounts } from '@/hooks/saves/useVaultCounts';

import { EmptyVault } from './EmptyVault';
import { VaultHeader } from './VaultHeader';

const VaultContent = (): ReactElement => {
  const countsQuery = useVaultCounts();

  if (countsQuery.isSuccess) {
    const header = <VaultHeader counts={countsQuery.data} />;
    if (countsQuery.data.saveCount === 0) return <EmptyVault header={header} />;
    return <SaveBrowser header={header} />;
  }

  return (
    <View className="flex-1 gap-3 px-4 pt-1">
      <VaultHeader />
      {countsQuery.isError ? <ErrorState onRetry={countsQuery.refetch} /> : <SaveListSkeleton />}
    </View>
  );
};

export const VaultScreen = (): ReactElement => {
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1" style={{ paddingTop: insets.top }}>
      <VaultContent />
    </View>
  );
};
