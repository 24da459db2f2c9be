import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTextFormat } from '../../hooks/useTextFormat';
import { WalkTime } from '../home/WalkTime';
import { ListRow } from '../ui/ListRow';
import { RouteBadge } from '../ui/RouteBadge';

/** A route that reaches a place, with the `stop` to get off at and the `walk` from there. */
export function ReachingRouteRow({ route, stop, walk, onPress }) {
  const { t } = useTextFormat();
  const isLargeText = useIsLargeText();
  const routeNumber = route.shortName && t('map.routeSpoken', { names: route.shortName });
  const getOffHint = t('map.place.getOffAt', { stopName: stop.name });
  const spokenParts = [routeNumber, route.longName, getOffHint, t('map.walkSpoken', { count: walk.minutes })];
  const badge = <RouteBadge route={route} />;
  const walkTime = <WalkTime minutes={walk.minutes} />;

  return (
    <ListRow
      leading={!isLargeText && badge}
      title={route.longName || routeNumber}
      subtitle={getOffHint}
      trailing={isLargeText ? null : walkTime}
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={onPress}
    >
      {isLargeText && (
        <View style={styles.facts}>
          {badge}
          {walkTime}
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ facts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md } });
