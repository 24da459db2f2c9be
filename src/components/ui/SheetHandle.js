import { View } from 'react-native';
import { radii, spacing, TOUCH_TARGET } from '../../config/theme';
import { useTextFormat } from '../../hooks/useTextFormat';
import { createStyles } from '../../hooks/useTheme';
import { Touchable } from './Touchable';

/** The height that the handle takes from the sheet. Its touch target reaches further, over the header's middle. */
export const SHEET_HANDLE_HEIGHT = 18;

/** The grabber of a sheet. It is also a button, for riders who cannot drag. */
export function SheetHandle({ isExpanded, onPress }) {
  const { t } = useTextFormat();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t(isExpanded ? 'map.sheet.collapse' : 'map.sheet.expand')}
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.grabber} />
    </Touchable>
  );
}

const useStyles = createStyles((theme) => ({
  target: {
    zIndex: 1,
    width: 56,
    height: TOUCH_TARGET,
    alignSelf: 'center',
    alignItems: 'center',
    marginBottom: SHEET_HANDLE_HEIGHT - TOUCH_TARGET,
    paddingTop: spacing.sm,
  },
  grabber: { width: 36, height: 4, borderRadius: radii.full, backgroundColor: theme.tones.neutral.bright },
}));
