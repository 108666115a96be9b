export const TopicScreen = (): null => null;
