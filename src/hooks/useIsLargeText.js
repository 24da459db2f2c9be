import { useFontScale } from './useFontScale';

const LARGE_TEXT_MIN_SCALE = 1.35;

/** True when the system text is so large that side-by-side content must stack. */
export function useIsLargeText() {
  return useFontScale() >= LARGE_TEXT_MIN_SCALE;
}
