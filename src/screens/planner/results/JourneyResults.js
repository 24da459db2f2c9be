import { getJourneysPath } from '@waslet/core/api/paths.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { MapTopBar } from '../../../components/map/MapTopBar';
import { PageButtons } from '../../../components/planner/options/PageButtons';
import { ResultsHeader } from '../../../components/planner/options/ResultsHeader';
import { SearchSummary } from '../../../components/planner/options/SearchSummary';
import { Sheet, SheetScrollView } from '../../../components/ui/Sheet';
import { spacing } from '../../../config/theme';
import { useCanPinHeader } from '../../../hooks/useCanPinHeader';
import { useJourneyPreferences } from '../../../hooks/useJourneyPreferences';
import { useNowMs } from '../../../hooks/useNowMs';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { useTransit } from '../../../hooks/useTransit';
import { EndsOnMap } from '../form/EndsOnMap';
import { useEndName } from '../form/useEndName';
import { createItineraryLink } from '../itineraryLink';
import { PreferencesChip } from '../PreferencesChip';
import { COUNTDOWN_TICK_MS, DEPARTURE_POLL_INTERVAL_MS } from '../../../config/refreshIntervals';
import { OptionList } from './OptionList';
import { OptionOnMap } from './OptionOnMap';
import { getEffectiveTime, getTimeParameter, turnPage } from './pages';
import { useOpenItinerary } from './useOpenItinerary';

const SNAP_POINTS = [0.27, 0.48, 0.86];

/** The options of a submitted `search`, kept live, under its folded card. */
export function JourneyResults({ search, onEdit, onSwap, onClose }) {
  const { t, language } = useTextFormat();
  const openItinerary = useOpenItinerary();
  const preferences = useJourneyPreferences();
  const canPinHeader = useCanPinHeader();
  const nowMs = useNowMs(COUNTDOWN_TICK_MS);
  const names = { from: useEndName(search.from), to: useEndName(search.to) };
  const [pages, setPages] = useState([]);

  const page = pages[pages.length - 1];
  const request = { from: search.from, fromName: names.from, to: search.to, toName: names.to, ...preferences };
  const time = getEffectiveTime(page ?? search, nowMs);
  const path = getJourneysPath({ ...request, ...getTimeParameter(time), lang: language });
  const result = useTransit(path, { pollIntervalMs: DEPARTURE_POLL_INTERVAL_MS });
  const options = result.data?.options ?? [];

  function handleOpenOption(option) {
    const { now, realtime, alerts } = result.data;
    openItinerary(
      createItineraryLink(option, request),
      result.isFromTimetable ? null : { now, realtime, option, alerts },
    );
  }

  const header = (
    <ResultsHeader time={time} page={page} optionCount={options.length} isLoading={result.isLoading}>
      <PreferencesChip />
    </ResultsHeader>
  );
  return (
    <>
      {options.length > 0 ? <OptionOnMap option={options[0]} /> : <EndsOnMap from={search.from} to={search.to} />}
      <MapTopBar>
        <SearchSummary names={names} onEdit={onEdit} onSwap={onSwap} onClose={onClose} />
      </MapTopBar>
      <Sheet
        snapPoints={SNAP_POINTS}
        initialIndex={1}
        header={canPinHeader && header}
        accessibilityLabel={t('planner.results.label')}
      >
        <SheetScrollView key={pages.length} scrollEnabled={!result.isLoading} contentContainerStyle={styles.content}>
          {!canPinHeader && header}
          <OptionList
            result={result}
            direction={page?.direction}
            nowMs={nowMs}
            onOpen={handleOpenOption}
            onEdit={onEdit}
          />
          <PageButtons
            hasEarlier={page?.direction === 'later' || (options.length > 0 && time.timeMode !== 'now')}
            hasLater={page?.direction === 'earlier' || options.length > 0}
            onTurn={(direction) => setPages(turnPage(pages, direction, options))}
          />
        </SheetScrollView>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.lg } });
