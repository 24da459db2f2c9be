import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Padding that keeps a full-width view's content clear of the notch and the system bars of a phone on its side. */
export function useSideInsetStyle() {
  const { left, right } = useSafeAreaInsets();
  return { paddingLeft: left, paddingRight: right };
}
