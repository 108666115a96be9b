export const ExportSheet = (_: {
  saveIds: readonly string[] | 'all';
  onClose: () => void;
  onDone?: () => void;
}): null => null;
