import { configureStore } from '@reduxjs/toolkit';
import { accountApi } from './accountApi';
import { reducers } from './reducers';
import { transitApi } from './transitApi';

/** Thunks and base queries receive `services` as their extra argument. */
export function createStore(services) {
  return configureStore({
    reducer: reducers,
    middleware: (getDefaultMiddleware) =>
      // Both development checks walk every cached answer on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(transitApi.middleware, accountApi.middleware),
  });
}
