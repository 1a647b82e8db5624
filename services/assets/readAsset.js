import { Asset } from 'expo-asset';
import { readBytes } from '../files/files';

/** The bytes of a bundled file, given what `require` returned for it. */
export async function readAsset(module) {
  // In a release build this only copies the file out of the app's package.
  const { localUri } = await Asset.fromModule(module).downloadAsync();
  return readBytes(localUri);
}
