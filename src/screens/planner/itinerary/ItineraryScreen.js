import { StyleSheet, View } from 'react-native';

import { MapTopBar } from '../../../components/map/MapTopBar';
import { TimelineSkeleton } from '../../../components/planner/timeline/TimelineSkeleton';
import { ErrorState } from '../../../components/ui/ErrorState';
import { IconButton } from '../../../components/ui/IconButton';
import { Sheet, SheetScrollView } from '../../../components/ui/Sheet';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { isRetryableError } from '../../../utils/errors';
import { getItineraryKey } from '../itineraryLink';
import { DEPARTURE_POLL_INTERVAL_MS } from '../../../config/refreshIntervals';
import { useJourneyAnswer } from '../useJourneyAnswer';
import { ItineraryContent } from './ItineraryContent';
import { ShareButton } from './ShareButton';
import { useMapReveal } from './useMapReveal';

const SNAP_POINTS = [0.28, 0.55, 0.9];
const MIDDLE_SNAP_INDEX = 1;

export function ItineraryScreen({ navigation, route }) {
  const { t } = useTextFormat();
  const { sheetRef, handleSheetChange, revealMap } = useMapReveal(MIDDLE_SNAP_INDEX);
  // With these defaults, the API refuses a link that lacks a part.
  const link = {
    id: '',
    from: '',
    to: '',
    fromName: t('planner.itinerary.start'),
    toName: t('planner.itinerary.end'),
    ...route.params,
  };
  const result = useJourneyAnswer(link, DEPARTURE_POLL_INTERVAL_MS);
  const { data, error, refetch } = result;

  function handlePlanAgain() {
    const { from, fromName, to, toName } = route.params ?? {};
    navigation.replace('Planner', { from, fromName, to, toName });
  }

  const planAgainProps = error &&
    !isRetryableError(error) && { actionLabel: t('planner.itinerary.planAgain'), onAction: handlePlanAgain };
  return (
    <>
      <MapTopBar>
        <View style={styles.controls}>
          <IconButton
            icon="arrowLeft"
            tone="ink"
            variant="floating"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
          {data && <ShareButton option={data.option} destination={link.toName} />}
        </View>
      </MapTopBar>
      <Sheet
        ref={sheetRef}
        onChange={handleSheetChange}
        snapPoints={SNAP_POINTS}
        initialIndex={MIDDLE_SNAP_INDEX}
        accessibilityLabel={t('planner.itinerary.label')}
      >
        {data ? (
          <ItineraryContent
            key={getItineraryKey(link)}
            link={link}
            result={result}
            onRevealMap={revealMap}
            onPlanAgain={handlePlanAgain}
          />
        ) : (
          <SheetScrollView scrollEnabled={Boolean(error)}>
            {error ? (
              <ErrorState isCompact error={error} onRetry={refetch} {...planAgainProps} />
            ) : (
              <TimelineSkeleton />
            )}
          </SheetScrollView>
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'box-none' },
});
