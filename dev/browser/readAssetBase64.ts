import { Asset } from 'expo-asset';

import { encodeBase64 } from './files';

export async function readAssetBase64(moduleId: number): Promise<string> {
  const response = await fetch(Asset.fromModule(moduleId).uri);
  return encodeBase64(await response.blob());
}
