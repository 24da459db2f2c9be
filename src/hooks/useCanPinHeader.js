import { useIsLandscapePhone } from './useIsLandscapePhone';
import { useIsLargeText } from './useIsLargeText';

/** Whether a header can be pinned above a list. With large text or on a phone's side, it would crowd the list out. */
export function useCanPinHeader() {
  const isLandscapePhone = useIsLandscapePhone();
  return !useIsLargeText() && !isLandscapePhone;
}
