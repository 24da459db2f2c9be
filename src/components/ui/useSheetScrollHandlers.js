import { useScrollEventsHandlersDefault } from '@gorhom/bottom-sheet';
import { useMemo } from 'react';

/**
 * The sheet's default handlers undo every scroll below the highest snap point, so that a drag moves the sheet instead.
 * These apply that lock to drags only: `scrollTo`, a screen reader, a keyboard and a wheel scroll at any snap point.
 */
export function useSheetScrollHandlers(scrollableRef, contentOffsetY) {
  const { handleOnBeginDrag, handleOnScroll, handleOnEndDrag, handleOnMomentumEnd } = useScrollEventsHandlersDefault(
    scrollableRef,
    contentOffsetY,
  );

  return useMemo(
    () => ({
      handleOnBeginDrag: (event, context) => {
        'worklet';
        context.isDragging = true;
        context.hasMomentum = false;
        handleOnBeginDrag(event, context);
      },
      handleOnScroll: (event, context) => {
        'worklet';
        if (context.isDragging || context.hasMomentum) handleOnScroll(event, context);
      },
      handleOnEndDrag: (event, context) => {
        'worklet';
        handleOnEndDrag(event, context);
        context.isDragging = false;
        context.hasMomentum = Boolean(event.velocity?.y);
      },
      // iOS also sends this event during a drag, after each `scrollTo` of the lock, so it must not end the drag.
      handleOnMomentumEnd: (event, context) => {
        'worklet';
        if (!context.hasMomentum) return;
        context.hasMomentum = false;
        handleOnMomentumEnd(event, context);
      },
    }),
    [handleOnBeginDrag, handleOnScroll, handleOnEndDrag, handleOnMomentumEnd],
  );
}
