import { Asset } from 'expo-asset';
import { downloadBytes } from './downloadBytes';

export function readAssetBytes(assetModule) {
  return downloadBytes(Asset.fromModule(assetModule).uri);
}
