import { useWindowDimensions } from 'react-native';

/** The system text size as a factor; 1 is the default size. */
export function useFontScale() {
  return useWindowDimensions().fontScale;
}
