import { View } from 'react-native';
import { spacing } from '../../config/theme';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useTextFormat } from '../../hooks/useTextFormat';
import { createStyles } from '../../hooks/useTheme';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

export function MapControls({ isCentredOnRider, onLocate, onPlan }) {
  const { t } = useTextFormat();
  const styles = useStyles();
  return (
    <View style={[styles.controls, useIsWideLayout() && styles.grouped]}>
      <IconButton
        variant="floating"
        icon="locate"
        tone={isCentredOnRider ? 'blue' : 'ink'}
        label={t('map.locate')}
        onPress={onLocate}
      />
      <Button
        icon="navigate"
        label={t('map.plan')}
        aria-label={t('map.planSpoken')}
        onPress={onPlan}
        style={styles.plan}
      />
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  grouped: { justifyContent: 'flex-end' },
  plan: { minHeight: 48, paddingHorizontal: 20, ...theme.shadows.floating },
}));
