import { isProgressAhead } from '@waslet/core/guidance/progress.js';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useRiderLocation } from '../../../hooks/useRiderLocation';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { playAlertHaptic } from '../../../services/haptics';
import {
  confirmProgress,
  endJourney,
  markLegAlerted,
  setProblemPosition,
  updateJourneyOption,
} from '../../../store/activeJourneySlice';
import { useActiveGuidance } from './useActiveGuidance';

// Progress is stored in steps of this length, so that each position does not cause a write.
const STORED_PROGRESS_STEP_METRES = 25;
// The position that shows a problem is stored at this interval, over which the rider's speed is then measured.
const PROBLEM_POSITION_INTERVAL_MS = 60_000;
// Movement earlier than this before the departure is not part of the journey.
const TRACKING_LEAD_MS = 60 * 60_000;
const EXPIRY_AFTER_ARRIVAL_MS = 60 * 60_000;

function isStoredPositionOutdated(stored, current) {
  if (!stored || !current) return stored !== current;
  return current.timeMs - stored.timeMs >= PROBLEM_POSITION_INTERVAL_MS;
}

/** Keeps the journey under Go up to date on whichever screen is open, and signals when the rider's stop is next. */
export function ActiveJourneyTracker() {
  const { t } = useTextFormat();
  const dispatch = useDispatch();
  const {
    confirmed,
    alertedLegIndex,
    problemPosition: storedProblemPosition,
  } = useSelector((state) => state.activeJourney);
  const { option, result, guidance, nowMs, targetName } = useActiveGuidance();
  const { stage, source, progress, problemPosition = null } = guidance;

  const liveOption = result.data?.realtime === 'fresh' ? result.data.option : null;
  useEffect(() => {
    if (liveOption) dispatch(updateJourneyOption(liveOption));
  }, [dispatch, liveOption]);

  const isUnderWay = Date.parse(option.departAt) - nowMs <= TRACKING_LEAD_MS;
  useRiderLocation({ isPrecise: isUnderWay && stage !== 'arrived' });
  const hasAdvanced =
    isUnderWay && source === 'rider' && isProgressAhead(progress, confirmed, STORED_PROGRESS_STEP_METRES);
  useEffect(() => {
    if (hasAdvanced) dispatch(confirmProgress(progress));
  }, [dispatch, hasAdvanced, progress]);

  const isOutdated = isStoredPositionOutdated(storedProblemPosition, problemPosition);
  useEffect(() => {
    if (isOutdated) dispatch(setProblemPosition(problemPosition));
  }, [dispatch, isOutdated, problemPosition]);

  const isAlertDue = stage === 'alight' && alertedLegIndex !== progress.legIndex;
  useEffect(() => {
    if (!isAlertDue) return;
    playAlertHaptic();
    AccessibilityInfo.announceForAccessibility(`${t('planner.go.yoursIsNext')}: ${targetName}`);
    dispatch(markLegAlerted(progress.legIndex));
  }, [dispatch, isAlertDue, progress.legIndex, t, targetName]);

  const isExpired = nowMs - Date.parse(option.arriveAt) > EXPIRY_AFTER_ARRIVAL_MS;
  useEffect(() => {
    if (isExpired) dispatch(endJourney());
  }, [dispatch, isExpired]);

  return null;
}
