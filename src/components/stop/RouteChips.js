import { memo, useRef, useState } from 'react';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { radii, spacing, TOUCH_TARGET } from '../../config/theme';
import { useTextFormat } from '../../hooks/useTextFormat';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { useLeadingItems } from '../../hooks/useLeadingItems';
import { describeService } from '../../utils/describeDeparture';
import { getRouteLineColour, getRouteTextColour } from '../../utils/routeColours';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const FIRST_RENDER_CHIP_COUNT = 6;

function RouteChip({ route, isSelected, onPress, onLayout }) {
  const { t } = useTextFormat();
  const styles = useStyles();
  const theme = useTheme();
  const foreground = isSelected ? getRouteTextColour(route) : null;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={describeService(route, null, t)}
      onPress={onPress}
      onLayout={onLayout}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && { backgroundColor: route.colour, borderColor: route.colour }]}>
        <View style={[styles.swatch, { backgroundColor: foreground ?? getRouteLineColour(route.colour, theme) }]} />
        <Text variant="detailStrong" style={isSelected && { color: foreground }}>
          {route.shortName || route.longName}
        </Text>
      </View>
    </Touchable>
  );
}

/** A scrolling line of `routes` that selects one of them, or none. `onSelect` receives a route id or null. */
export const RouteChips = memo(function RouteChips({ routes, selectedRouteId, onSelect }) {
  const { t } = useTextFormat();
  const styles = useStyles();
  const scrollRef = useRef(null);
  const [initialRouteId] = useState(selectedRouteId);
  const shownRoutes = useLeadingItems(routes, FIRST_RENDER_CHIP_COUNT);

  function scrollToChip({ nativeEvent }) {
    scrollRef.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - 2 * TOUCH_TARGET), animated: false });
  }

  return (
    <View role="group" aria-label={t('stop.filter.label')}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {routes.length > 1 && (
          <Chip
            label={t('stop.filter.all')}
            aria-label={t('stop.filter.allSpoken')}
            isSelected={selectedRouteId === null}
            onPress={() => onSelect(null)}
          />
        )}
        {shownRoutes.map((route) => (
          <RouteChip
            key={route.id}
            route={route}
            isSelected={route.id === selectedRouteId}
            onPress={() => onSelect(route.id === selectedRouteId ? null : route.id)}
            onLayout={route.id === initialRouteId ? scrollToChip : undefined}
          />
        ))}
      </ScrollView>
    </View>
  );
});

const useStyles = createStyles((theme) => ({
  chips: { gap: 6, paddingHorizontal: spacing.lg },
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 10,
    paddingRight: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: theme.colours.border,
    backgroundColor: theme.colours.surface,
  },
  swatch: { width: 10, height: 10, borderRadius: radii.full },
}));
