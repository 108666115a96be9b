export const FaqScreen = (): null => null;
