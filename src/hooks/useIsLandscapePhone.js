import { useWindowDimensions } from 'react-native';
import { LANDSCAPE_PHONE } from '../config/theme';

/** True in a window that is too short for a sheet, and for more than a title to be pinned above a list. */
export function useIsLandscapePhone() {
  const { width, height } = useWindowDimensions();
  return width >= LANDSCAPE_PHONE.minWidth && height <= LANDSCAPE_PHONE.maxHeight;
}
