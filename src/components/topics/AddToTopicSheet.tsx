export const AddToTopicSheet = (_: {
  saveIds: readonly string[];
  onClose: () => void;
  onDone?: () => void;
}): null => null;
