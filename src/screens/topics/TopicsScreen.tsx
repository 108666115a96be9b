export const TopicsScreen = (): null => null;
