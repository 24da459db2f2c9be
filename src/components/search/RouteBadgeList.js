import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useTextFormat } from '../../hooks/useTextFormat';
import { RouteBadge } from '../ui/RouteBadge';
import { Text } from '../ui/Text';

const MAX_BADGE_COUNT = 4;

/** The spoken form of RouteBadgeList: "Routes 13, 14, 16", or '' for no routes. */
export function describeRouteList(routes, t) {
  if (routes.length === 0) return '';
  const names = routes.slice(0, MAX_BADGE_COUNT).map(({ shortName, longName }) => shortName || longName);
  const hiddenCount = routes.length - names.length;
  if (hiddenCount > 0) names.push(t('map.moreRoutesSpoken', { hiddenCount }));
  return t(routes.length === 1 ? 'map.routeSpoken' : 'map.routesSpoken', { names: names.join(', ') });
}

/** The first few `routes` as small badges, then the number of the rest. */
export function RouteBadgeList({ routes }) {
  const { t } = useTextFormat();
  if (routes.length === 0) return null;
  return (
    <View style={styles.list}>
      {routes.slice(0, MAX_BADGE_COUNT).map((route) => (
        <RouteBadge key={route.id} route={route} size="small" />
      ))}
      {routes.length > MAX_BADGE_COUNT && (
        <Text variant="detailStrong" tone="secondary">
          {t('map.moreRoutes', { hiddenCount: routes.length - MAX_BADGE_COUNT })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs, marginTop: spacing.xs },
});
