import { radii, spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTextFormat } from '../../hooks/useTextFormat';
import { createStyles } from '../../hooks/useTheme';
import { Banner } from '../ui/Banner';

/** Says why the map shows the capital. `reason` is 'denied', 'outside' (the network) or 'locating'. */
export function LocationStrip({ reason, capitalName, onEnable }) {
  const { t } = useTextFormat();
  return (
    <Banner
      tone="blue"
      icon={reason === 'outside' ? 'globe' : 'locate'}
      title={t(`map.location.${reason}`)}
      message={useIsLargeText() ? null : t('map.location.showingCapital', { capitalName })}
      actionLabel={t('map.location.enable')}
      onAction={reason === 'denied' ? onEnable : undefined}
      style={useStyles().strip}
    />
  );
}

const useStyles = createStyles((theme) => ({
  strip: { paddingHorizontal: spacing.lg, borderRadius: radii.floating, ...theme.shadows.floating },
}));
