import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '../../config/theme';
import { createStyles } from '../../hooks/useTheme';
import { useMapScope } from '../map/mapScope';
import { useObservable } from '../map/observable';
import { OVERLAY_MARGIN, SIDE_COLUMN_INSET, SIDE_COLUMN_WIDTH } from '../map/overlayLayout';
import { useMapInset } from '../map/useMapInset';

/** The wide layout's form of Sheet: a panel that fills the side column beneath the top bar. */
export function SheetSidePanel({ ref, floatingControls, accessibilityLabel, children }) {
  const styles = useStyles();
  const safeArea = useSafeAreaInsets();
  const { columnTop } = useObservable(useMapScope().insets);
  const top = columnTop > 0 ? columnTop + spacing.sm : safeArea.top + OVERLAY_MARGIN;
  const bottom = safeArea.bottom + OVERLAY_MARGIN;

  useMapInset('left', SIDE_COLUMN_INSET);
  // The panel has one height, so a request to snap changes nothing.
  useImperativeHandle(ref, () => ({ snapToIndex() {} }), []);

  return (
    <>
      <View style={[styles.panel, { top, bottom }]}>
        <View role="region" aria-label={accessibilityLabel} style={styles.content}>
          {children}
        </View>
      </View>
      <View style={[styles.controls, { bottom: bottom + spacing.md }]}>{floatingControls}</View>
    </>
  );
}

const useStyles = createStyles((theme) => ({
  panel: {
    position: 'absolute',
    left: OVERLAY_MARGIN,
    width: SIDE_COLUMN_WIDTH,
    borderRadius: radii.sheet,
    backgroundColor: theme.colours.surface,
    ...theme.shadows.floating,
  },
  content: { flex: 1, paddingTop: spacing.lg, borderRadius: radii.sheet, overflow: 'hidden' },
  controls: { position: 'absolute', right: spacing.xl, width: 360, pointerEvents: 'box-none' },
}));
