import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import type { FilePickers, PickedFile } from '@/types/files';

function convertImageAsset(asset: ImagePicker.ImagePickerAsset): PickedFile {
  // `asset.fileSize` is optional, and on Android it describes the original rather than this copy.
  const file = new File(asset.uri);
  return {
    uri: asset.uri,
    name: asset.fileName ?? file.name,
    mime: asset.mimeType ?? null,
    bytes: file.size,
  };
}

export const deviceFilePickers: FilePickers = {
  async pickImages() {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      // iOS otherwise returns HEIC, which older Android versions cannot decode after an import.
      preferredAssetRepresentationMode:
        ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    return (assets ?? []).map(convertImageAsset);
  },
  async pickDocuments({ multiple }) {
    // A cache copy would be written before the caller can check the file's size.
    const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: false });
    return (assets ?? []).map(asset => ({
      uri: asset.uri,
      name: asset.name,
      mime: asset.mimeType ?? null,
      bytes: asset.size ?? null,
    }));
  },
  async requestCameraPermission() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted;
  },
  async takePhoto() {
    const { assets } = await ImagePicker.launchCameraAsync({ mediaTypes: 'images' });
    return (assets ?? []).map(convertImageAsset);
  },
};
