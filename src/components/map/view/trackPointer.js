const LONG_PRESS_MS = 500;
const PRIMARY_BUTTON = 0;

/**
 * Adds the long press that maplibre-gl lacks; a right click counts as one too. The callbacks receive a LngLat, and a
 * long press is never also a press. Returns `{ isDown() }`, which tells whether a pointer is on the map.
 */
export function trackPointer(map, { onPress, onLongPress }) {
  const canvas = map.getCanvas();
  let isDown = false;
  let hasLongPressed = false;
  let timerId;

  function emitLongPress(lngLat) {
    if (hasLongPressed) return;
    hasLongPressed = true;
    onLongPress(lngLat);
  }

  function handlePointerDown({ isPrimary, button, offsetX, offsetY }) {
    clearTimeout(timerId);
    isDown = true;
    hasLongPressed = false;
    if (isPrimary && button === PRIMARY_BUTTON) {
      timerId = setTimeout(() => emitLongPress(map.unproject([offsetX, offsetY])), LONG_PRESS_MS);
    }
  }

  function handlePointerEnd() {
    clearTimeout(timerId);
    isDown = false;
  }

  canvas.addEventListener('pointerdown', handlePointerDown);
  ['pointerup', 'pointercancel', 'pointerleave'].forEach((type) => canvas.addEventListener(type, handlePointerEnd));
  ['dragstart', 'zoomstart', 'remove'].forEach((type) => map.on(type, () => clearTimeout(timerId)));
  map.on('contextmenu', ({ lngLat }) => emitLongPress(lngLat));
  map.on('click', ({ lngLat }) => !hasLongPressed && onPress(lngLat));

  return { isDown: () => isDown };
}
