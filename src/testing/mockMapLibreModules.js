import { NativeModules } from 'react-native';

Object.assign(NativeModules, {
  MLRNCameraModule: { setStop: jest.fn() },
  MLRNLogModule: { onLog: () => ({ remove() {} }) },
  MLRNGeoJSONSourceModule: {},
  MLRNImagesModule: {},
  MLRNLocationModule: {},
  MLRNMapViewModule: {},
  MLRNNetworkModule: {},
  MLRNOfflineModule: {},
  MLRNStaticMapModule: {},
  MLRNTransformRequestModule: {},
  MLRNVectorSourceModule: {},
});
