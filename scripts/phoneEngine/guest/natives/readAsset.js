import { getAssetByID } from 'react-native/asset-registry';
import { hostModule } from '../host';

export function readAsset(module) {
  const { httpServerLocation, name, type } = getAssetByID(module);
  return hostModule('runner').readAsset(`${httpServerLocation}/${name}.${type}`);
}
