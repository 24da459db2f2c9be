import { isRide } from '@waslet/core/guidance/track.js';
import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { MapBottomBar } from '../../../components/map/MapBottomBar';
import { MapTopBar } from '../../../components/map/MapTopBar';
import { GuidanceCard } from '../../../components/planner/guidance/GuidanceCard';
import { StageBand } from '../../../components/planner/guidance/StageBand';
import { StageDetails } from '../../../components/planner/guidance/StageDetails';
import { Card } from '../../../components/ui/Card';
import { Dialog } from '../../../components/ui/Dialog';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconButton } from '../../../components/ui/IconButton';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { playLightHaptic } from '../../../services/haptics';
import { confirmProgress, endJourney } from '../../../store/activeJourneySlice';
import { BrokenPlan } from '../BrokenPlan';
import { useHasActiveJourney } from '../useActiveJourney';
import { useActiveGuidance } from './useActiveGuidance';
import { useGuidanceMap } from './useGuidanceMap';
import { useReminderCancellation } from './useReminderCancellation';

/** The rider's delay moves the arrival only on the last ride. A later ride keeps its own times. */
function getArrivalTimeMs({ arriveAt, legs }, { delayMs, nextProgress }) {
  const isDelayed = delayMs > 0 && !legs.slice(nextProgress.legIndex).some(isRide);
  return Date.parse(arriveAt) + (isDelayed ? delayMs : 0);
}

/** With a problem, the details apply only to a rider on board who can still reach the alighting stop. */
function canFinishStage({ problem, progress, isOffRoute, isTargetSkipped }) {
  return !problem || (progress.isAboard && !isOffRoute && !isTargetSkipped);
}

function Guidance({ navigation }) {
  const { t } = useTextFormat();
  const dispatch = useDispatch();
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const { link, option, result, guidance, nowMs, targetName } = useActiveGuidance();
  const { isFollowing, resumeFollowing } = useGuidanceMap({
    legs: option.legs,
    guidance,
    vehicles: result.vehicles,
    nowMs,
  });
  useReminderCancellation({ link, option, nowMs });
  // Releasing a lock that the system refused or has already dropped is not an error.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function handleConfirmStage() {
    playLightHaptic();
    dispatch(confirmProgress(guidance.nextProgress));
  }

  function handleEnd() {
    navigation.popToTop();
    dispatch(endJourney());
  }

  return (
    <>
      <MapTopBar>
        <StageBand
          guidance={guidance}
          targetName={targetName}
          arriveAtMs={getArrivalTimeMs(option, guidance)}
          onMinimise={() => navigation.popToTop()}
        />
      </MapTopBar>
      <MapBottomBar>
        {!isFollowing && (
          <IconButton
            icon="locate"
            tone="blue"
            variant="floating"
            label={t('planner.go.recentre')}
            onPress={resumeFollowing}
            style={styles.recentre}
          />
        )}
        <GuidanceCard
          guidance={guidance}
          isOffline={result.isOffline}
          onConfirmStage={handleConfirmStage}
          onShowSteps={() => navigation.push('Itinerary', link)}
          onEnd={() => setIsConfirmingEnd(true)}
          onDone={handleEnd}
        >
          {guidance.problem && <BrokenPlan link={link} option={option} guidance={guidance} nowMs={nowMs} />}
          {canFinishStage(guidance) && (
            <StageDetails
              guidance={guidance}
              legs={option.legs}
              isFresh={result.data?.realtime === 'fresh'}
              nowMs={nowMs}
            />
          )}
        </GuidanceCard>
      </MapBottomBar>
      <Dialog
        isVisible={isConfirmingEnd}
        title={t('planner.go.endTitle')}
        message={t('planner.go.endMessage')}
        confirmLabel={t('planner.go.endConfirm')}
        confirmTone="red"
        closeLabel={t('planner.go.endCancel')}
        onConfirm={handleEnd}
        onClose={() => setIsConfirmingEnd(false)}
      />
    </>
  );
}

export function GoScreen({ navigation }) {
  const { t } = useTextFormat();
  if (useHasActiveJourney()) return <Guidance navigation={navigation} />;
  return (
    <MapBottomBar>
      <Card isFloating isPadded={false}>
        <EmptyState
          isCompact
          icon="navigate"
          title={t('planner.go.none')}
          actionLabel={t('planner.title')}
          onAction={() => navigation.replace('Planner')}
        />
      </Card>
    </MapBottomBar>
  );
}

const styles = StyleSheet.create({ recentre: { alignSelf: 'flex-end' } });
