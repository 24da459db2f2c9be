import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { OVERLAY_MARGIN, useMeasuredHeight, useSideColumn } from './overlayLayout';
import { useMapInset } from './useMapInset';
import { useMapSafeArea } from './useMapSafeArea';

/**
 * Floats its children under the status bar and pads the camera for them. It is never taller than the map, so a child
 * with `flexShrink` can scroll. On a wide layout it heads the side column.
 */
export function MapTopBar({ children }) {
  const isWideLayout = useIsWideLayout();
  const column = useSideColumn();
  const safeArea = useMapSafeArea();
  const top = safeArea.top + OVERLAY_MARGIN;
  const bottom = Math.max(safeArea.bottom, OVERLAY_MARGIN);
  const [height, handleLayout] = useMeasuredHeight();
  useMapInset(isWideLayout ? 'columnTop' : 'top', top + height);

  return (
    <View style={[styles.area, isWideLayout ? column : styles.fullWidth, { top, bottom }]}>
      <View style={styles.bar} onLayout={handleLayout}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', pointerEvents: 'box-none' },
  fullWidth: { left: OVERLAY_MARGIN, right: OVERLAY_MARGIN },
  bar: { flexShrink: 1, gap: spacing.sm, pointerEvents: 'box-none' },
});
