import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistReducer } from 'redux-persist';

const FORMAT_VERSION = 1;

/** The slice's reducer, with its state (or only its `keys`) stored in AsyncStorage under `waslet:<slice name>`. */
export function persistSlice(slice, keys) {
  return persistReducer(
    // A `timeout` of 0 waits for slow storage. The default starts empty after 5 s and overwrites what was stored.
    {
      key: slice.name,
      keyPrefix: 'waslet:',
      version: FORMAT_VERSION,
      storage: AsyncStorage,
      whitelist: keys,
      timeout: 0,
    },
    slice.reducer,
  );
}
