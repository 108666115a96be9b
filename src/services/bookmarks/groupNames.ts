import { buildNameKey } from './buildNameKey';

type BookmarkState = 'unread' | 'archived' | 'favourite';

/** The groups and statuses with which link savers express a state instead of a subject. */
const STATES_BY_NAME = new Map<string, BookmarkState>([
  ['unread', 'unread'],
  ['unsorted', 'unread'],
  ['archive', 'archived'],
  ['archived', 'archived'],
  ['read archive', 'archived'],
  ['trash', 'archived'],
  ['starred', 'favourite'],
]);

/** The top-level groups that browsers create. Safari marks them by their localised name only. */
const BROWSER_GROUP_NAMES = `bookmarks, bookmarks bar, bookmarks toolbar, bookmarks menu,
  other bookmarks, mobile bookmarks, favourites, favorites, other favourites, other favorites,
  unsorted, закладки, панель закладок, меню закладок, інші закладки, мобільні закладки, улюблене,
  обране, marcadores, barra de marcadores, menú de marcadores, otros marcadores,
  marcadores del móvil, favoritos, lesezeichen, lesezeichenleiste, lesezeichenmenü,
  weitere lesezeichen, mobile lesezeichen, favoriten, signets, barre de favoris, menu signets,
  autres favoris, favoris sur mobile, favoris`;

const BROWSER_GROUP_KEYS = new Set(BROWSER_GROUP_NAMES.split(',').map(buildNameKey));

export function findState(name: string): BookmarkState | undefined {
  return STATES_BY_NAME.get(name.toLowerCase());
}

export function isBrowserGroupName(name: string): boolean {
  return BROWSER_GROUP_KEYS.has(buildNameKey(name));
}
