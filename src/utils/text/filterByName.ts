import { foldText } from './foldText';

/** Returns the items whose name contains `query`, ignoring case and accents. */
export function filterByName<Item extends { name: string }>(
  items: readonly Item[],
  query: string
): Item[] {
  const foldedQuery = foldText(query.trim());
  return items.filter(item => foldText(item.name).includes(foldedQuery));
}
