import { useServices } from '@/context/ServicesContext';
import { useStackNavigation } from '@/hooks/app/useStackNavigation';
import { useTrialGuard } from '@/hooks/trial/useTrialGuard';

/** Returns a function that asks for a file and opens its import review. */
export function useStartImport(): () => void {
  const { pickers } = useServices();
  const navigation = useStackNavigation();
  const runWhenUnlocked = useTrialGuard();

  const pickFile = async (): Promise<void> => {
    const [file] = await pickers.pickDocuments({ multiple: false });
    if (file) navigation.navigate('Import', { file });
  };

  return () => runWhenUnlocked(() => void pickFile());
}
