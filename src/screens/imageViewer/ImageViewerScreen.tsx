export const ImageViewerScreen = (): null => null;
