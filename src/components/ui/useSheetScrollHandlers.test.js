import { useScrollEventsHandlersDefault } from '@gorhom/bottom-sheet';
import { renderHook } from '@testing-library/react-native';
import { useSheetScrollHandlers } from './useSheetScrollHandlers';

jest.mock('@gorhom/bottom-sheet', () => ({ useScrollEventsHandlersDefault: jest.fn() }));

const BEGIN_DRAG = ['handleOnBeginDrag', {}];
const RELEASE_AT_REST = ['handleOnEndDrag', { velocity: { y: 0 } }];
const RELEASE_AT_SPEED = ['handleOnEndDrag', { velocity: { y: 2 } }];
const MOMENTUM_END = ['handleOnMomentumEnd', {}];

/** Whether a scroll event that follows `events` reaches the sheet's default handler, which applies the lock. */
function isScrollLockedAfter(events) {
  const handleOnScroll = jest.fn();
  useScrollEventsHandlersDefault.mockReturnValue({
    handleOnScroll,
    handleOnBeginDrag: jest.fn(),
    handleOnEndDrag: jest.fn(),
    handleOnMomentumEnd: jest.fn(),
  });
  const handlers = renderHook(useSheetScrollHandlers).result.current;
  const context = {};
  for (const [handlerName, event] of events) handlers[handlerName](event, context);
  handlers.handleOnScroll({}, context);
  return handleOnScroll.mock.calls.length > 0;
}

test('a scroll without a drag is not locked', () => {
  expect(isScrollLockedAfter([])).toBe(false);
});

test('the lock outlasts the momentum end event that iOS sends during a drag', () => {
  expect(isScrollLockedAfter([BEGIN_DRAG, MOMENTUM_END])).toBe(true);
});

test('the lock ends when a drag is released at rest', () => {
  expect(isScrollLockedAfter([BEGIN_DRAG, RELEASE_AT_REST])).toBe(false);
});

test('the lock continues when a drag is released at speed', () => {
  expect(isScrollLockedAfter([BEGIN_DRAG, RELEASE_AT_SPEED])).toBe(true);
});

test('the lock ends with the momentum of a released drag', () => {
  expect(isScrollLockedAfter([BEGIN_DRAG, RELEASE_AT_SPEED, MOMENTUM_END])).toBe(false);
});
