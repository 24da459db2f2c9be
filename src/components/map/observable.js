import { useSyncExternalStore } from 'react';

/** A value with listeners. Writing to it re-renders only the components that read it with `useObservable`. */
export function createObservable(initialValue) {
  let value = initialValue;
  const listeners = new Set();
  return {
    get: () => value,
    set(nextValue) {
      if (nextValue === value) return;
      value = nextValue;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

/** Merges `changes` into an observable object. Listeners run only if a property differs. */
export function mergeIntoObservable(observable, changes) {
  const value = observable.get();
  const hasChanged = Object.keys(changes).some((key) => changes[key] !== value[key]);
  if (hasChanged) observable.set({ ...value, ...changes });
}

export function useObservable(observable) {
  return useSyncExternalStore(observable.subscribe, observable.get);
}
