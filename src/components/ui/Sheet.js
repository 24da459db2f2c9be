import { BottomSheetScrollView, useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { createContext, useContext } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useMapScope } from '../map/mapScope';
import { useObservable } from '../map/observable';
import { SheetDrawer } from './SheetDrawer';
import { SheetSidePanel } from './SheetSidePanel';
import { useSheetScrollHandlers } from './useSheetScrollHandlers';
import { VirtualList } from './VirtualList';

const IsSidePanelContext = createContext(false);

/**
 * A sheet over the map, or a side panel on a wide layout. Its child is one SheetScrollView or SheetFlashList.
 *
 * - `snapPoints` ascend; a value up to 1 is a fraction of the map's height, and a larger one is in points.
 *   `initialIndex`, `onChange(index)` and `ref.current.snapToIndex(index)` refer to them.
 * - `header` and `footer` are pinned to the top and the bottom of the visible part.
 * - `floatingControls` float over the map, just above the sheet.
 */
export function Sheet({ header, footer, children, ...props }) {
  const isWideLayout = useIsWideLayout();
  const mapSize = useObservable(useMapScope().viewport.size);
  if (!mapSize) return null;

  const Container = isWideLayout ? SheetSidePanel : SheetDrawer;
  return (
    <IsSidePanelContext value={isWideLayout}>
      <Container mapHeight={mapSize.height} {...props}>
        {header}
        <View style={styles.body}>{children}</View>
        {footer}
      </Container>
    </IsSidePanelContext>
  );
}

export function SheetScrollView(props) {
  if (useContext(IsSidePanelContext)) return <ScrollView tabIndex={0} {...props} />;
  return <BottomSheetScrollView scrollEventsHandlersHook={useSheetScrollHandlers} {...props} />;
}

export function SheetFlashList(props) {
  const DrawerScrollView = useBottomSheetScrollableCreator({ scrollEventsHandlersHook: useSheetScrollHandlers });
  return (
    <VirtualList
      tabIndex={0}
      renderScrollComponent={useContext(IsSidePanelContext) ? undefined : DrawerScrollView}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ body: { flex: 1, overflow: 'hidden' } });
