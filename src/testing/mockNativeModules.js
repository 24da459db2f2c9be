// Jest has no native modules. These are the mocks that the libraries ship.
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  css: { keyframes: (keyframes) => keyframes },
  useReducedMotion: () => false,
}));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@gorhom/bottom-sheet', () => {
  const { ScrollView } = require('react-native');
  // FlashList calls this as a function, and React Native's ScrollView mock is a class.
  const renderScrollView = (props) => <ScrollView {...props} />;
  return {
    ...require('@gorhom/bottom-sheet/mock'),
    __esModule: true,
    useBottomSheetScrollableCreator: () => renderScrollView,
  };
});

// MapLibre ships no mock. With its native modules replaced, its own components run unchanged.
require('./mockMapLibreModules');

// On Android, datetimepicker requires these modules at import.
for (const name of ['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker']) {
  require('react-native').NativeModules[name] = { open: jest.fn(), dismiss: jest.fn() };
}
