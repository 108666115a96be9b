export const TryListsScreen = (): null => null;
