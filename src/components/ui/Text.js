import { Text as NativeText, StyleSheet } from 'react-native';
import { getToneColour, typography } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';

/** All text in the app. `variant` is a key of `typography`; `tone` is 'ink', 'secondary' or a key of `theme.tones`. */
export function Text({ variant = 'body', tone = 'ink', isTabular = false, isCentred = false, style, ...props }) {
  const colourStyle = { color: getToneColour(useTheme(), tone) };
  return (
    <NativeText
      style={[styles[variant], colourStyle, isTabular && styles.tabular, isCentred && styles.centred, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  tabular: { fontVariant: ['tabular-nums'] },
  centred: { textAlign: 'center' },
});
