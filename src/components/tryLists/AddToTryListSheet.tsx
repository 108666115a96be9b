export const AddToTryListSheet = (_: {
  saveIds: readonly string[];
  onClose: () => void;
  onDone?: () => void;
}): null => null;
