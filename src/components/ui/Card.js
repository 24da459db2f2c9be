import { View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { createStyles } from '../../hooks/useTheme';

export function Card({ isFloating = false, isPadded = true, style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.card, isFloating && styles.floating, isPadded && styles.padded, style]} {...props} />;
}

const useStyles = createStyles((theme) => ({
  card: { backgroundColor: theme.colours.surface, borderRadius: radii.card, ...theme.shadows.card },
  floating: { borderRadius: radii.floating, ...theme.shadows.floating },
  padded: { padding: spacing.lg },
}));
