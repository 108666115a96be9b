import { Asset } from 'expo-asset';

export function getAssetUrl(assetId: number): string {
  return new URL(Asset.fromModule(assetId).uri, window.location.href).href;
}

export async function fetchAssetBytes(assetId: number): Promise<Uint8Array> {
  const response = await fetch(getAssetUrl(assetId));
  return new Uint8Array(await response.arrayBuffer());
}
