import { useCallback, useDeferredValue, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMapScene } from '../../components/map/useMapScene';
import { StopHeader } from '../../components/stop/StopHeader';
import { createHeightHandler } from '../../components/ui/createHeightHandler';
import { Divider } from '../../components/ui/Divider';
import { Sheet, SheetScrollView } from '../../components/ui/Sheet';
import { spacing } from '../../config/theme';
import { useTextFormat } from '../../hooks/useTextFormat';
import { FavouriteButton } from '../favourites/FavouriteButton';
import { StopBoard } from './StopBoard';
import { StopMapLayer } from './StopMapLayer';
import { useBoard } from './useBoard';
import { SNAP_INDEXES, useSnapPoints } from './useSnapPoints';
import { useStopWalk } from './useStopWalk';

function StopDetail({ stopId, navigation }) {
  const { t } = useTextFormat();
  const board = useBoard(stopId);
  // The first render has only what the rider sees at once. The rest follows in a background render.
  const isFirstRender = useDeferredValue(false, true);
  const walk = useStopWalk(stopId);
  const [showsBuses, setShowsBuses] = useState(false);
  const { snapPoints, reportHeight } = useSnapPoints(board, showsBuses);
  const [isScrolled, setIsScrolled] = useState(false);
  const sheetRef = useRef(null);
  const snapIndexRef = useRef(SNAP_INDEXES.middle);
  const scrollRef = useRef(null);
  const siblingsOffsetRef = useRef(0);
  const stop = board.answer?.stop;

  // Declared from the first render, so that the map keeps its thousands of stops instead of tiling them again.
  useMapScene({ showsNetworkStops: true });

  const snapSheet = (index) => sheetRef.current?.snapToIndex(index);
  const openStop = useCallback((otherStopId) => navigation.setParams({ stopId: otherStopId }), [navigation]);
  const handleSnapIndexChange = useCallback((index) => {
    snapIndexRef.current = index;
  }, []);

  function handleShowBusesChange(isOn) {
    setShowsBuses(isOn);
    if (isOn && snapIndexRef.current === SNAP_INDEXES.high) snapSheet(SNAP_INDEXES.middle);
  }

  function showBays() {
    snapSheet(SNAP_INDEXES.high);
    scrollRef.current?.scrollTo({ y: siblingsOffsetRef.current, animated: false });
  }

  return (
    <Sheet
      ref={sheetRef}
      snapPoints={snapPoints}
      initialIndex={SNAP_INDEXES.middle}
      onChange={handleSnapIndexChange}
      accessibilityLabel={t('stop.sheetLabel')}
      header={
        <View onLayout={createHeightHandler((height) => reportHeight('header', height))}>
          <StopHeader
            stop={stop}
            walk={walk}
            favouriteButton={stop && <FavouriteButton kind="stop" subject={stop} />}
            onClose={() => navigation.goBack()}
          />
          {isScrolled && <Divider style={styles.headerEdge} />}
        </View>
      }
      floatingControls={
        stop &&
        !isFirstRender && (
          <StopMapLayer
            answer={board.answer}
            routeId={board.routeId}
            walk={walk}
            showsBuses={showsBuses}
            onSnapSheet={snapSheet}
            onOpenStop={openStop}
            onShowBays={showBays}
          />
        )
      }
    >
      <SheetScrollView
        ref={scrollRef}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        contentContainerStyle={styles.content}
      >
        <StopBoard
          board={board}
          isFirstRender={isFirstRender}
          walk={walk}
          showsBuses={showsBuses}
          onShowBusesChange={handleShowBusesChange}
          onOpenStop={openStop}
          onHeightChange={reportHeight}
          onSiblingsOffsetChange={(offset) => {
            siblingsOffsetRef.current = offset;
          }}
        />
      </SheetScrollView>
    </Sheet>
  );
}

/** The key resets the filter, the scroll position and the selected bus when the rider moves to another stop. */
export function StopDetailScreen({ route, navigation }) {
  return <StopDetail key={route.params.stopId} stopId={route.params.stopId} navigation={navigation} />;
}

const styles = StyleSheet.create({ headerEdge: { marginTop: -1 }, content: { paddingBottom: spacing.xl } });
