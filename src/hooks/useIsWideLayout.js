import { useWindowDimensions } from 'react-native';
import { WIDE_LAYOUT_MIN_WIDTH } from '../config/theme';
import { useIsLandscapePhone } from './useIsLandscapePhone';

/** True when the tabs are a left rail and sheets are a side panel. */
export function useIsWideLayout() {
  const isLandscapePhone = useIsLandscapePhone();
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH || isLandscapePhone;
}
