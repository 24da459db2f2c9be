import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { radii, spacing } from '../../config/theme';
import { useIsLandscapePhone } from '../../hooks/useIsLandscapePhone';
import { createStyles } from '../../hooks/useTheme';
import { OVERLAY_MARGIN, useMeasuredHeight, useSideColumn, useTopBarEnd } from '../map/overlayLayout';
import { useMapInset } from '../map/useMapInset';
import { useMapSafeArea } from '../map/useMapSafeArea';
import { useEntranceStyle } from './motion';

/** The wide layout's form of Sheet: a panel that fills the side column beneath the top bar. */
export function SheetSidePanel({ ref, floatingControls, accessibilityLabel, children }) {
  const styles = useStyles();
  const entranceStyle = useEntranceStyle('left');
  const isLandscapePhone = useIsLandscapePhone();
  const safeArea = useMapSafeArea();
  const column = useSideColumn();
  const top = useTopBarEnd();
  const [controlsHeight, handleControlsLayout] = useMeasuredHeight();
  const bottom = Math.max(safeArea.bottom, OVERLAY_MARGIN);
  const controlsFrame = {
    left: column.left + column.width + OVERLAY_MARGIN,
    right: Math.max(safeArea.right, OVERLAY_MARGIN) + spacing.xs,
    bottom: bottom + spacing.md,
  };

  // In a large window, the controls take only a corner of the map.
  useMapInset('controls', isLandscapePhone ? controlsHeight : 0);
  // The panel has one height, so a request to snap changes nothing.
  useImperativeHandle(ref, () => ({ snapToIndex() {} }), []);

  return (
    <>
      <Animated.View style={[styles.panel, column, { top, bottom }, entranceStyle]}>
        <View
          role="region"
          aria-label={accessibilityLabel}
          style={[styles.content, isLandscapePhone && styles.compact]}
        >
          {children}
        </View>
      </Animated.View>
      <View style={[styles.controlsArea, controlsFrame]}>
        <View onLayout={handleControlsLayout} style={styles.controls}>
          {floatingControls}
        </View>
      </View>
    </>
  );
}

const useStyles = createStyles((theme) => ({
  panel: {
    position: 'absolute',
    borderRadius: radii.sheet,
    backgroundColor: theme.colours.surface,
    ...theme.shadows.floating,
  },
  content: { flex: 1, paddingTop: spacing.lg, borderRadius: radii.sheet, overflow: 'hidden' },
  compact: { paddingTop: spacing.sm },
  controlsArea: { position: 'absolute', alignItems: 'flex-end', pointerEvents: 'box-none' },
  controls: { width: '100%', maxWidth: 360, pointerEvents: 'box-none' },
}));
