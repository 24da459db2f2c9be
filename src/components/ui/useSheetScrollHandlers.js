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
        handleOnBeginDrag(event, context);
      },
      handleOnScroll: (event, context) => {
        'worklet';
        if (context.isDragging) handleOnScroll(event, context);
      },
      handleOnEndDrag: (event, context) => {
        'worklet';
        handleOnEndDrag(event, context);
        // A drag that is released at speed lasts until its momentum ends.
        context.isDragging = Boolean(event.velocity?.y);
      },
      handleOnMomentumEnd: (event, context) => {
        'worklet';
        if (context.isDragging) handleOnMomentumEnd(event, context);
        context.isDragging = false;
      },
    }),
    [handleOnBeginDrag, handleOnScroll, handleOnEndDrag, handleOnMomentumEnd],
  );
}
