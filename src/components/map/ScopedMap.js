import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { useServices } from '../../hooks/useServices';
import { createStyles } from '../../hooks/useTheme';
import { Banner } from '../ui/Banner';
import { Text } from '../ui/Text';
import { useObservable } from './observable';
import { SceneRenderer } from './SceneRenderer';

/** Lays its children out in the part of the map that no bar, sheet or panel covers. */
function UncoveredArea({ scope, style, children }) {
  const { top, bottom, left } = useObservable(scope.insets);
  return <View style={[useStyles().uncoveredArea, { top, bottom, left }, style]}>{children}</View>;
}

/** A map that obeys `scope`, with its data credit. If the map fails, the screens above it keep working. */
export function ScopedMap({ scope, label, isEmbedded = false, style }) {
  const { t } = useTranslation();
  const { region } = useServices();
  const styles = useStyles();

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    const size = scope.viewport.size.get();
    // A browser lays a hidden tab out at zero size.
    if (height > 0 && (width !== size?.width || height !== size?.height)) scope.viewport.size.set({ width, height });
  }

  function renderFailure({ resetErrorBoundary }) {
    return (
      <UncoveredArea scope={scope} style={styles.failure}>
        <Banner icon="map" title={t('map.failed')} actionLabel={t('common.retry')} onAction={resetErrorBoundary} />
      </UncoveredArea>
    );
  }

  return (
    <View style={[styles.map, style]} onLayout={handleLayout}>
      <ErrorBoundary fallbackRender={renderFailure}>
        <SceneRenderer scope={scope} region={region} label={label} isEmbedded={isEmbedded} />
        {Boolean(region.credit) && (
          <UncoveredArea scope={scope} style={styles.creditArea}>
            <Text variant="caption" tone="secondary" numberOfLines={1} allowFontScaling={false} style={styles.credit}>
              {region.credit}
            </Text>
          </UncoveredArea>
        )}
      </ErrorBoundary>
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  map: { overflow: 'hidden', backgroundColor: theme.colours.page },
  uncoveredArea: { position: 'absolute', right: 0 },
  failure: { justifyContent: 'center', padding: spacing.xl },
  creditArea: { alignItems: 'flex-start', justifyContent: 'flex-end', pointerEvents: 'none' },
  credit: {
    marginLeft: spacing.md,
    marginBottom: 3,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: theme.colours.surface,
    fontSize: 12,
    lineHeight: 16,
  },
}));
