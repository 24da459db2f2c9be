import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { spacing } from '../../config/theme';
import { useServices } from '../../hooks/useServices';
import { createStyles } from '../../hooks/useTheme';
import { Banner } from '../ui/Banner';
import { MapCredit } from './MapCredit';
import { useObservable } from './observable';
import { SceneRenderer } from './SceneRenderer';

/** Offers a retry in the part of the map that no bar, sheet or panel covers. */
function MapFailure({ scope, onRetry }) {
  const { t } = useTranslation();
  const { top, bottom, left } = useObservable(scope.insets);
  return (
    <View style={[useStyles().failure, { top, bottom, left }]}>
      <Banner icon="map" title={t('map.failed')} actionLabel={t('common.retry')} onAction={onRetry} />
    </View>
  );
}

/** A map that obeys `scope`, with its data credit. If the map fails, the screens above it keep working. */
export function ScopedMap({ scope, label, isEmbedded = false, style }) {
  const { region } = useServices();
  const styles = useStyles();

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    const size = scope.viewport.size.get();
    // A browser lays a hidden tab out at zero size.
    if (height > 0 && (width !== size?.width || height !== size?.height)) scope.viewport.size.set({ width, height });
  }

  const renderFailure = ({ resetErrorBoundary }) => <MapFailure scope={scope} onRetry={resetErrorBoundary} />;

  return (
    <View style={[styles.map, style]} onLayout={handleLayout}>
      <ErrorBoundary fallbackRender={renderFailure}>
        <SceneRenderer scope={scope} region={region} label={label} isEmbedded={isEmbedded} />
        {Boolean(region.credit) && <MapCredit scope={scope} text={region.credit} />}
      </ErrorBoundary>
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  map: { overflow: 'hidden', backgroundColor: theme.colours.page },
  failure: { position: 'absolute', right: 0, justifyContent: 'center', padding: spacing.xl },
}));
