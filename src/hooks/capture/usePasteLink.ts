import { useServices } from '@/context/ServicesContext';
import { useStackNavigation } from '@/hooks/app/useStackNavigation';

import { useStartCapture } from './useStartCapture';

/** Returns the paste button's handler. The clipboard is read only here, because iOS can prompt. */
export function usePasteLink(topicIds?: string[]): () => void {
  const { clipboard } = useServices();
  const navigation = useStackNavigation();
  const startCapture = useStartCapture();

  const openCapture = (text: string): void => {
    // After a double tap, the first read has already opened a capture screen.
    if (navigation.isFocused()) startCapture({ text, topicIds });
  };

  return () => {
    // An unreadable clipboard is treated as empty: the user can still type the link.
    clipboard.readText().then(openCapture, () => openCapture(''));
  };
}
