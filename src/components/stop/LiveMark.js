import { View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { useTextFormat } from '../../hooks/useTextFormat';
import { createStyles } from '../../hooks/useTheme';
import { Text } from '../ui/Text';

export function LiveDot() {
  return <View style={useStyles().dot} />;
}

/** The source of a time: a green "live" badge, or the word "scheduled". */
export function LiveMark({ isLive }) {
  const { t } = useTextFormat();
  const styles = useStyles();
  return (
    <View style={[styles.mark, isLive && styles.live]}>
      {isLive && <LiveDot />}
      <Text variant="caption" tone={isLive ? 'green' : 'secondary'}>
        {t(isLive ? 'stop.live' : 'stop.scheduled')}
      </Text>
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  mark: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: 1 },
  live: { paddingHorizontal: 7, borderRadius: radii.full, backgroundColor: theme.tones.green.tint },
  dot: { width: 6, height: 6, borderRadius: radii.full, backgroundColor: theme.tones.green.text },
}));
