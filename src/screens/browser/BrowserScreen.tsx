export const BrowserScreen = (): null => null;
