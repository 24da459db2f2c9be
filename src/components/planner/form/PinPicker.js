import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../config/theme';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { MapBottomBar } from '../../map/MapBottomBar';
import { MapCentrePin } from '../../map/MapCentrePin';
import { MapTopBar } from '../../map/MapTopBar';
import { useMapCamera } from '../../map/useMapCamera';
import { useMapScene } from '../../map/useMapScene';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';

/** Lets the rider move the map under a fixed pin. `onPick` receives the point for the 'from' or 'to' `end`. */
export function PinPicker({ end, onPick, onCancel }) {
  const { t } = useTextFormat();
  const camera = useMapCamera();
  // Handing thousands of stops to the map would delay the picker's first frame.
  const showsNetworkStops = useDeferredValue(true, false);
  useMapScene({ showsNetworkStops, onPressMap: (point) => camera.centreOn(point) });

  return (
    <>
      <MapTopBar>
        <Card isFloating isPadded={false} style={styles.prompt}>
          <IconButton icon="arrowLeft" tone="ink" label={t('common.back')} onPress={onCancel} />
          <Text variant="bodyStrong" style={styles.hint}>
            {t('planner.ends.pinHint')}
          </Text>
        </Card>
      </MapTopBar>
      <MapCentrePin />
      <MapBottomBar>
        <Button icon="check" label={t(`planner.ends.confirmPin.${end}`)} onPress={() => onPick(camera.getCentre())} />
      </MapBottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { minHeight: 56, flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  hint: { flex: 1, padding: spacing.xs },
});
