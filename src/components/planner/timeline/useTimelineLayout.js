import { spacing } from '../../../config/theme';
import { useFontScale } from '../../../hooks/useFontScale';
import { useIsLargeText } from '../../../hooks/useIsLargeText';

export const RAIL_COLUMN_WIDTH = 36;
const TIME_COLUMN_WIDTH = 42;
const TITLE_LINE_HEIGHT = 21;

/** The timeline's measures in points. With large text, `timeWidth` is 0 and times stand beside their places. */
export function useTimelineLayout() {
  const fontScale = useFontScale();
  const timeWidth = useIsLargeText() ? 0 : Math.ceil(TIME_COLUMN_WIDTH * fontScale);
  return {
    timeWidth,
    titleHeight: TITLE_LINE_HEIGHT * fontScale,
    railCentreX: spacing.lg + timeWidth + RAIL_COLUMN_WIDTH / 2,
  };
}
