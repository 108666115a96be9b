export const AddTryEntriesScreen = (): null => null;
