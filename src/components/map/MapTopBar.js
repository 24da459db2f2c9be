import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../config/theme';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { OVERLAY_MARGIN, SIDE_COLUMN_WIDTH, useMeasuredHeight } from './overlayLayout';
import { useMapInset } from './useMapInset';

/**
 * Floats its children under the status bar and pads the camera for them. It is never taller than the map, so a child
 * with `flexShrink` can scroll. On a wide layout it heads the side column.
 */
export function MapTopBar({ children }) {
  const isWideLayout = useIsWideLayout();
  const top = useSafeAreaInsets().top + OVERLAY_MARGIN;
  const [height, handleLayout] = useMeasuredHeight();
  useMapInset(isWideLayout ? 'columnTop' : 'top', top + height);

  return (
    <View style={[styles.area, isWideLayout ? styles.column : styles.fullWidth, { top }]}>
      <View style={styles.bar} onLayout={handleLayout}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', left: OVERLAY_MARGIN, bottom: OVERLAY_MARGIN, pointerEvents: 'box-none' },
  fullWidth: { right: OVERLAY_MARGIN },
  column: { width: SIDE_COLUMN_WIDTH },
  bar: { flexShrink: 1, gap: spacing.sm, pointerEvents: 'box-none' },
});
