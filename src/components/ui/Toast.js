import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { darkTheme, radii, spacing, TOUCH_TARGET } from '../../config/theme';
import { useIsLandscapePhone } from '../../hooks/useIsLandscapePhone';
import { useSideInsetStyle } from '../../hooks/useSideInsetStyle';
import { createStyles } from '../../hooks/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VISIBLE_MS = 4000;
const VISIBLE_WITH_ACTION_MS = 8000;
// Clears the tab bar and a pinned footer, neither of which a phone has on its side.
const BOTTOM_OFFSET = 144;

const ToastContext = createContext(null);

/** Returns `showToast({ message, actionLabel, onAction })`. A new toast replaces the one on screen, and null removes it. */
export function useToast() {
  return useContext(ToastContext);
}

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.onAction ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

function Toast({ message, actionLabel, onAction, onDismiss }) {
  const styles = useStyles();
  const bottomOffset = useIsLandscapePhone() ? spacing.lg : BOTTOM_OFFSET;
  const insets = useSafeAreaInsets();

  function handleAction() {
    onDismiss();
    onAction();
  }

  return (
    <View style={[styles.layer, useSideInsetStyle(), { bottom: insets.bottom + bottomOffset }]}>
      <View role="alert" style={styles.toast}>
        <Text tone="white" style={styles.message}>
          {message}
        </Text>
        {onAction && (
          <Touchable onPress={handleAction} style={styles.action}>
            <Text variant="bodyStrong" style={styles.actionLabel}>
              {actionLabel}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  layer: { position: 'absolute', left: spacing.lg, right: spacing.lg, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: theme.colours.navy,
    pointerEvents: 'box-none',
    ...theme.shadows.floating,
  },
  message: { flexShrink: 1, paddingVertical: spacing.md },
  action: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  actionLabel: { color: darkTheme.tones.blue.text },
}));
