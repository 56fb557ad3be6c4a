import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export async function readAssetBase64(moduleId: number): Promise<string> {
  // A release build uses no network here: Android copies the raw resource to the cache directory,
  // and iOS returns the file in the app bundle.
  const { localUri, name } = await Asset.fromModule(moduleId).downloadAsync();
  if (localUri === null) throw new Error(`Asset ${name} has no localUri after downloadAsync`);
  return new File(localUri).base64();
}
