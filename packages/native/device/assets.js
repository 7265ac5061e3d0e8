import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** The bytes of a file that is bundled with the app. */
export const readAssetBytes = async (module) => {
  const { localUri } = await Asset.fromModule(module).downloadAsync();
  return new File(localUri).bytes();
};
