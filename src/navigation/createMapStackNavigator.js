import { createNavigatorFactory, StackActions, StackRouter, useNavigationBuilder } from '@react-navigation/native';
import { startTransition, useCallback, useDeferredValue, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { createMapScope, createViewport, MapScopeContext } from '../components/map/mapScope';
import { ScopedMap } from '../components/map/ScopedMap';
import { useMapInset } from '../components/map/useMapInset';
import { useServices } from '../hooks/useServices';
import { selectUser } from '../store/sessionSlice';

function StatusBarInset() {
  useMapInset('statusBar', useSafeAreaInsets().top);
  return null;
}

/** One screen's layer over the map. Touches that miss the screen's own views reach the map. */
function MapOverlay({ viewport, isTopmost, onActivate, children }) {
  const [scope] = useState(() => createMapScope(viewport));
  const wasTopmost = useDeferredValue(isTopmost);

  useLayoutEffect(() => {
    if (isTopmost) onActivate(scope);
  }, [isTopmost, onActivate, scope]);

  return (
    <View
      aria-hidden={!isTopmost}
      collapsable={false}
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        !isTopmost && styles.hidden,
        !isTopmost && !wasTopmost && styles.unfocusable,
      ]}
    >
      <MapScopeContext value={scope}>
        <StatusBarInset />
        {children}
      </MapScopeContext>
    </View>
  );
}

/**
 * Returns `[drawnScope, activateScope]`. The map redraws after a new screen's first frame, by which time that screen has
 * declared its scene. The first screen's scene is drawn at once, because start-up leaves no time for a background render.
 */
function useDrawnScope(emptyScope) {
  const [drawnScope, setDrawnScope] = useState(emptyScope);
  const isFirstScopeRef = useRef(true);
  const activateScope = useCallback((scope) => {
    if (isFirstScopeRef.current) setDrawnScope(scope);
    else startTransition(() => setDrawnScope(scope));
    isFirstScopeRef.current = false;
  }, []);
  return [drawnScope, activateScope];
}

function closeOverlays(navigation) {
  const { index, key } = navigation.getState();
  if (index > 0) navigation.dispatch({ ...StackActions.popToTop(), target: key });
}

function MapStackNavigator(props) {
  const { t } = useTranslation();
  const { operator } = useServices();
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(StackRouter, props);
  const [emptyScope] = useState(() => createMapScope(createViewport(operator.capital)));
  const [drawnScope, activateScope] = useDrawnScope(emptyScope);
  const isMapCovered = Boolean(descriptors[state.routes[state.index].key].options.coversMap);

  useEffect(
    () =>
      navigation.addListener?.('tabPress', () => {
        if (navigation.isFocused()) closeOverlays(navigation);
      }),
    [navigation],
  );

  // An overlay may show one of the user's saved places.
  const isSignedIn = useSelector(selectUser) !== null;
  const wasSignedInRef = useRef(isSignedIn);
  useEffect(() => {
    if (wasSignedInRef.current && !isSignedIn) closeOverlays(navigation);
    wasSignedInRef.current = isSignedIn;
  }, [navigation, isSignedIn]);

  return (
    <NavigationContent>
      <View style={styles.navigator}>
        <View aria-hidden={isMapCovered} style={[StyleSheet.absoluteFill, isMapCovered && styles.unfocusable]}>
          <ScopedMap scope={drawnScope} label={t('map.label')} style={StyleSheet.absoluteFill} />
        </View>
        {state.routes.map((route, index) => (
          <MapOverlay
            key={route.key}
            viewport={emptyScope.viewport}
            isTopmost={index === state.index}
            onActivate={activateScope}
          >
            {descriptors[route.key].render()}
          </MapOverlay>
        ))}
      </View>
    </NavigationContent>
  );
}

/**
 * A stack whose screens float over one persistent map. The topmost screen decides what the map shows. The others stay
 * mounted and laid out, so their sheets and lists keep their positions. StackRouter answers Android's back button.
 */
export function createMapStackNavigator() {
  return createNavigatorFactory(MapStackNavigator)();
}

const styles = StyleSheet.create({
  navigator: { flex: 1, overflow: 'hidden' },
  overlay: { pointerEvents: 'box-none' },
  hidden: { opacity: 0, ...Platform.select({ web: { clipPath: 'inset(50%)' }, default: { pointerEvents: 'none' } }) },
  // In a browser, only `visibility` takes a screen's controls out of the tab order. Like `pointerEvents`, it restyles
  // every descendant, so it follows the first frame of the screen on top.
  unfocusable: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
});
