import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { OptionTag } from '../../../components/planner/options/OptionTag';
import { BrokenItineraryFooter, ItineraryFooter } from '../../../components/planner/timeline/ItineraryFooter';
import { ItineraryHeader } from '../../../components/planner/timeline/ItineraryHeader';
import { DataAge } from '../../../components/stop/DataAge';
import { LiveDataNotice } from '../../../components/stop/LiveDataNotice';
import { Divider } from '../../../components/ui/Divider';
import { SheetScrollView } from '../../../components/ui/Sheet';
import { spacing } from '../../../config/theme';
import { useCanPinHeader } from '../../../hooks/useCanPinHeader';
import { useNowMs } from '../../../hooks/useNowMs';
import { playLightHaptic } from '../../../services/haptics';
import { startJourney } from '../../../store/activeJourneySlice';
import { BrokenPlan } from '../BrokenPlan';
import { useGuidance } from '../go/useGuidance';
import { COUNTDOWN_TICK_MS } from '../../../config/refreshIntervals';
import { useReminder } from '../reminders/useReminder';
import { useIsActiveJourney } from '../useActiveJourney';
import { ItineraryTimeline } from './ItineraryTimeline';

/** The sheet of a loaded itinerary. `result` is that of `useJourneyAnswer`, and `onRevealMap` that of `useMapReveal`. */
export function ItineraryContent({ link, result, onRevealMap, onPlanAgain }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const canPinHeader = useCanPinHeader();
  const nowMs = useNowMs(COUNTDOWN_TICK_MS);
  const { data, vehicles, isOffline, isFromTimetable, isFetching, refetch } = result;
  const { option } = data;
  const isActive = useIsActiveJourney(link);
  const guidance = useGuidance({ link, option, vehicles, nowMs });
  const { reminder, toggleReminder, cancelReminder } = useReminder(link, option);

  const hasEnded = nowMs > Date.parse(option.arriveAt) && !isActive;
  const isBroken = Boolean(guidance.problem) && !hasEnded;

  function handleGo() {
    playLightHaptic();
    if (!isActive) dispatch(startJourney({ link, option }));
    navigation.navigate('Go', undefined, { pop: true });
  }

  function handleSwitch(journey) {
    cancelReminder();
    navigation.replace('Itinerary', journey.link);
  }

  function handlePressStep(stepView) {
    stepView.measureLayout(contentRef.current, (_x, y) => onRevealMap(() => scrollRef.current?.scrollTo({ y })));
  }

  const header = <ItineraryHeader option={option} isBroken={isBroken} nowMs={nowMs} />;
  return (
    <>
      {canPinHeader && header}
      {canPinHeader && <Divider />}
      {/* The key returns the list to its top, where the notice of a broken plan appears. */}
      <SheetScrollView key={String(isBroken)} ref={scrollRef}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {!canPinHeader && header}
          <LiveDataNotice
            isOffline={isOffline}
            realtime={data.realtime}
            isRetrying={isFetching}
            onRetry={refetch}
            style={styles.inset}
          />
          {isBroken && (
            <View style={styles.inset}>
              <BrokenPlan link={link} option={option} guidance={guidance} nowMs={nowMs} onSwitch={handleSwitch} />
            </View>
          )}
          {Boolean(link.last) && (
            <View style={[styles.inset, styles.tag]}>
              <OptionTag name="lastOfNight" />
            </View>
          )}
          <View>
            <ItineraryTimeline
              link={link}
              option={option}
              alerts={data.alerts}
              vehicles={vehicles}
              nowMs={nowMs}
              onPressStep={handlePressStep}
            />
          </View>
          <DataAge answeredAt={data.now} isFromTimetable={isFromTimetable} isOffline={isOffline} />
        </View>
      </SheetScrollView>
      {isBroken && !isActive && reminder && <BrokenItineraryFooter onCancelReminder={toggleReminder} />}
      {(!isBroken || isActive) && (
        <ItineraryFooter
          reminder={reminder}
          canRemind={nowMs < Date.parse(option.departAt)}
          isActive={isActive}
          hasEnded={hasEnded}
          onToggleReminder={toggleReminder}
          onGo={handleGo}
          onPlanAgain={onPlanAgain}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  inset: { marginHorizontal: spacing.lg },
  tag: { flexDirection: 'row' },
});
