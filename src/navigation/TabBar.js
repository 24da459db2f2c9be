import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { fonts, radii, spacing } from '../config/theme';
import { createStyles } from '../hooks/useTheme';

const RAIL_WIDTH = 88;

/** Memoised, because the bar renders on every navigation. */
const Tab = memo(function Tab({ routeKey, routeName, title, icon, isFocused, isRail, navigation }) {
  const styles = useStyles();
  const tone = isFocused ? 'blue' : 'secondary';

  function handlePress() {
    const event = navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isFocused && !event.defaultPrevented) navigation.navigate(routeName);
  }

  return (
    <Touchable
      role="tab"
      aria-selected={isFocused}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={handlePress}
      style={[styles.tab, isRail ? styles.railTab : styles.barTab]}
    >
      {isFocused && <View style={[styles.tick, isRail ? styles.railTick : styles.barTick]} />}
      <View style={[styles.lozenge, isFocused && styles.focusedLozenge]}>
        <Icon name={icon} size={22} tone={tone} />
      </View>
      <Text variant="caption" tone={tone} allowFontScaling={false} style={styles.label}>
        {title}
      </Text>
    </Touchable>
  );
});

/** The bottom bar, or the left rail when `tabBarPosition` is 'left'. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  const focusedOptions = descriptors[state.routes[state.index].key].options;
  if (focusedOptions.hidesTabBar) return null;

  const isRail = focusedOptions.tabBarPosition === 'left';
  const insetStyle = isRail
    ? {
        width: RAIL_WIDTH + insets.left,
        paddingLeft: insets.left,
        paddingTop: insets.top + spacing.lg,
        paddingBottom: insets.bottom,
      }
    : { paddingBottom: insets.bottom };

  return (
    <View role="tablist" style={[isRail ? styles.rail : styles.bar, insetStyle]}>
      {state.routes.map((route, index) => {
        const { title, icon } = descriptors[route.key].options;
        return (
          <Tab
            key={route.key}
            routeKey={route.key}
            routeName={route.name}
            title={title}
            icon={icon}
            isFocused={index === state.index}
            isRail={isRail}
            navigation={navigation}
          />
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colours, tones }) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colours.hairline, backgroundColor: colours.surface },
  rail: { borderRightWidth: 1, borderColor: colours.hairline, backgroundColor: colours.surface },
  tab: { alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: 6 },
  barTab: { flex: 1 },
  railTab: { height: 74, flexShrink: 1 },
  tick: { position: 'absolute', borderRadius: radii.full, backgroundColor: tones.blue.bright },
  barTick: { top: -1, width: 24, height: 3 },
  railTick: { top: 11, left: 0, width: 3, height: 24 },
  lozenge: { width: 52, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: radii.card },
  focusedLozenge: { backgroundColor: tones.blue.tint },
  // Five labels cannot grow in one row. As in system tab bars, a long press shows the label enlarged on iOS.
  label: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
}));
