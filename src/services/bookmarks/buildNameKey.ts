import { extractSearchWords } from '@/utils/text/extractSearchWords';

/** Removes case, accents and separators: `Créé le` becomes `creele`, `ADD_DATE` `adddate`. */
export function buildNameKey(name: string): string {
  return extractSearchWords(name).join('');
}
