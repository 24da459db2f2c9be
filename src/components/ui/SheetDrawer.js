import BottomSheet from '@gorhom/bottom-sheet';
import { useCallback, useDeferredValue, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { radii, spacing } from '../../config/theme';
import { createStyles } from '../../hooks/useTheme';
import { CREDIT_HEIGHT, OVERLAY_MARGIN, useMeasuredHeight } from '../map/overlayLayout';
import { useMapInset } from '../map/useMapInset';
import { SHEET_TIMING, useEntranceStyle } from './motion';
import { SheetHandle } from './SheetHandle';
import { suppressClickAfterDrag } from './suppressClickAfterDrag';
import { useSnapHeights } from './useSnapHeights';
import { useSnapRecovery } from './useSnapRecovery';

const MOUNT_TIMING = { duration: 0 };
/**
 * At its highest snap point, or above this fraction of the map's height, a sheet hides the map: the camera ignores it
 * and the controls fade out.
 */
const MAX_MAP_COVER = 0.8;
/** The gap beneath the floating controls, which leaves the data credit visible. */
const CONTROLS_GAP = spacing.xl;
const CONTROLS_FADE_LENGTH = 60;

function SheetBackground({ style }) {
  return <View style={[style, useStyles().background]} />;
}

/** The phone layout's form of Sheet. */
export function SheetDrawer({
  ref,
  mapHeight,
  snapPoints,
  initialIndex = 0,
  onChange,
  floatingControls,
  accessibilityLabel,
  children,
}) {
  const styles = useStyles();
  const entranceStyle = useEntranceStyle('bottom');
  const sheetRef = useRef(null);
  const snapHeights = useSnapHeights(snapPoints, mapHeight);
  const sheetTop = useSharedValue(mapHeight - snapHeights[initialIndex]);
  const containerLayout = useSharedValue({ height: mapHeight, offset: { top: 0, bottom: 0, left: 0, right: 0 } });
  const [settledIndex, setSettledIndex] = useState(initialIndex);
  // With a known container height, BottomSheet snaps to `index` on mount, and would animate that snap.
  const animationConfig = useDeferredValue(SHEET_TIMING, MOUNT_TIMING);
  const [controlsHeight, handleControlsLayout] = useMeasuredHeight();

  const index = Math.min(settledIndex, snapHeights.length - 1);
  const isExpanded = index === snapHeights.length - 1;
  const maxCoverHeight =
    snapHeights.slice(0, -1).findLast((height) => height <= mapHeight * MAX_MAP_COVER) ?? snapHeights[0];
  const minContentHeight = snapHeights[0];

  useMapInset('bottom', Math.min(snapHeights[index], maxCoverHeight));
  useMapInset('controls', Math.max(controlsHeight, CREDIT_HEIGHT));
  useSnapRecovery({ sheetRef, sheetTop, lowestTop: mapHeight - snapHeights[0], index });
  useImperativeHandle(ref, () => ({ snapToIndex: (nextIndex) => sheetRef.current?.snapToIndex(nextIndex) }), []);

  // The content is as tall as the visible part, so the footer and the end of the list are always on screen.
  const contentStyle = useAnimatedStyle(() => ({ height: Math.max(minContentHeight, mapHeight - sheetTop.get()) }));
  const controlsStyle = useAnimatedStyle(() => {
    const height = mapHeight - sheetTop.get();
    const opacity = interpolate(height, [maxCoverHeight, maxCoverHeight + CONTROLS_FADE_LENGTH], [1, 0], 'clamp');
    // Faded controls move off the map, where they take no touches.
    return { opacity, transform: [{ translateY: opacity > 0 ? -height : -mapHeight }] };
  });

  // BottomSheet rebuilds its worklets and gestures whenever this callback changes.
  const handleChange = useCallback(
    (nextIndex, position) => {
      const hasZeroSizeLayout = nextIndex === 0 && position === 0;
      if (nextIndex < 0 || hasZeroSizeLayout) return;
      setSettledIndex(nextIndex);
      onChange?.(nextIndex);
    },
    [onChange],
  );

  // Reanimated makes styles inline, where a browser ignores 'box-none', so `pointerEvents` is a prop here.
  return (
    <>
      <Animated.View
        aria-hidden={snapHeights[index] > maxCoverHeight}
        pointerEvents="box-none"
        onLayout={handleControlsLayout}
        style={[styles.controls, controlsStyle]}
      >
        {floatingControls}
      </Animated.View>
      <Animated.View pointerEvents="box-none" style={[StyleSheet.absoluteFill, entranceStyle]}>
        <BottomSheet
          ref={sheetRef}
          index={initialIndex}
          snapPoints={snapHeights}
          // Its own entrance would wait for a layout pass, and then start off screen.
          containerLayoutState={containerLayout}
          animateOnMount={false}
          animatedPosition={sheetTop}
          animationConfigs={animationConfig}
          enableDynamicSizing={false}
          handleComponent={null}
          backgroundComponent={SheetBackground}
          // The defaults make the whole sheet one element, which hides its rows from VoiceOver.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          onChange={handleChange}
        >
          <Animated.View role="region" aria-label={accessibilityLabel} style={contentStyle}>
            <View ref={suppressClickAfterDrag} style={styles.content}>
              <SheetHandle
                isExpanded={isExpanded}
                onPress={() => sheetRef.current.snapToIndex(isExpanded ? 0 : index + 1)}
              />
              {children}
            </View>
          </Animated.View>
        </BottomSheet>
      </Animated.View>
    </>
  );
}

const useStyles = createStyles((theme) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: theme.colours.surface,
    boxShadow: theme.isDark ? `0 0 0 1px ${theme.colours.border}` : '0 -2px 12px rgba(9, 30, 66, 0.14)',
  },
  content: { flex: 1 },
  controls: {
    position: 'absolute',
    left: OVERLAY_MARGIN,
    right: OVERLAY_MARGIN,
    bottom: CONTROLS_GAP,
  },
}));
