export const SharePackageSheet = (_: {
  saveIds: readonly string[];
  onClose: () => void;
  onDone?: () => void;
}): null => null;
