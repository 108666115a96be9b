import { createContext } from 'react';

/** True for the content of a ModalSheet. */
export const IsInSheetContext = createContext(false);
