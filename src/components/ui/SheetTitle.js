import { Text } from './Text';
import { useTitleFocus } from './useTitleFocus';

/** A sheet's heading, which takes the focus; see `useTitleFocus`. */
export function SheetTitle({ focusesOnlyOnReturn, ...props }) {
  const titleRef = useTitleFocus({ isOnlyOnReturn: focusesOnlyOnReturn });
  return <Text ref={titleRef} variant="sheetTitle" role="heading" {...props} />;
}
