import { View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { createStyles } from '../../hooks/useTheme';
import { Text } from '../ui/Text';
import { useObservable } from './observable';
import { CREDIT_HEIGHT } from './overlayLayout';

/** The credit for the map's data, at the foot of its uncovered part. It is absent while that part is too low for it. */
export function MapCredit({ scope, text }) {
  const styles = useStyles();
  const { top, bottom, left } = useObservable(scope.insets);
  const size = useObservable(scope.viewport.size);
  if (size && size.height - top - bottom < CREDIT_HEIGHT) return null;
  return (
    <View style={[styles.area, { bottom, left }]}>
      <Text variant="caption" tone="secondary" numberOfLines={1} allowFontScaling={false} style={styles.credit}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  area: { position: 'absolute', right: 0, alignItems: 'flex-start', pointerEvents: 'none' },
  credit: {
    marginLeft: spacing.md,
    marginBottom: 3,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: theme.colours.surface,
    fontSize: 12,
    lineHeight: 16,
  },
}));
