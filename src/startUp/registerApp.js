import { registerRootComponent } from 'expo';

/** Registers the root component that `createRoot` returns. */
export function registerApp(createRoot) {
  registerRootComponent(createRoot());
}
