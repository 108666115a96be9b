export const TryListScreen = (): null => null;
