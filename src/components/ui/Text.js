import { Text as NativeText, StyleSheet } from 'react-native';
import { getToneColour, typography } from '../../config/theme';
import { createStyles } from '../../hooks/useTheme';

/** All text in the app. `variant` is a key of `typography`; `tone` is 'ink', 'secondary' or a key of `theme.tones`. */
export function Text({ variant = 'body', tone = 'ink', isTabular = false, isCentred = false, style, ...props }) {
  const toneStyle = useToneStyles()[tone];
  return (
    <NativeText
      style={[styles[variant], toneStyle, isTabular && styles.tabular, isCentred && styles.centred, style]}
      {...props}
    />
  );
}

const useToneStyles = createStyles((theme) => {
  const tones = Object.keys({ ...theme.colours, ...theme.tones });
  return Object.fromEntries(tones.map((tone) => [tone, { color: getToneColour(theme, tone) }]));
});

const styles = StyleSheet.create({
  ...typography,
  tabular: { fontVariant: ['tabular-nums'] },
  centred: { textAlign: 'center' },
});
