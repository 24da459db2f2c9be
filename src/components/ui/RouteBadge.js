import { StyleSheet, View } from 'react-native';
import { fonts, radii, spacing } from '../../config/theme';
import { getRouteTextColour } from '../../utils/routeColours';
import { Icon } from './Icon';
import { Text } from './Text';

const TEXT_VARIANTS = { small: 'detailStrong', medium: 'bodyStrong', large: 'sheetTitle' };
const ICON_SIZES = { small: 14, medium: 17, large: 22 };

/** A route's number on its colour. A ferry, and a route with no number, also shows its vehicle's icon. */
export function RouteBadge({ route, size = 'medium', style }) {
  const foreground = getRouteTextColour(route);
  const isFerry = route.vehicleKind === 'ferry';
  return (
    <View style={[styles.badge, styles[size], { backgroundColor: route.colour }, style]}>
      {(isFerry || !route.shortName) && (
        <Icon name={isFerry ? 'ferry' : 'bus'} size={ICON_SIZES[size]} colour={foreground} />
      )}
      {Boolean(route.shortName) && (
        <Text variant={TEXT_VARIANTS[size]} numberOfLines={1} style={[styles.number, { color: foreground }]}>
          {route.shortName}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: 132,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: radii.badge,
  },
  small: { minWidth: 30, minHeight: 22, paddingHorizontal: 6 },
  medium: { minWidth: 44, minHeight: 30, paddingHorizontal: 6 },
  large: { minWidth: 52, minHeight: 40, paddingHorizontal: spacing.sm, borderRadius: radii.field },
  number: { flexShrink: 1, fontFamily: fonts.bold },
});
