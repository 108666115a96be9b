export const BackupSheet = (_: { onClose: () => void }): null => null;
