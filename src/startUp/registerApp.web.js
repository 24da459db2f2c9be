import { registerRootComponent } from 'expo';
import { waitForHomePreload } from './preloadHome';

/** Lets the preloaded map start first, so that its worker parses tiles while the app occupies this thread. */
export async function registerApp(createRoot) {
  await waitForHomePreload();
  registerRootComponent(createRoot());
}
