const MAX_CLICK_MOVEMENT = 8;

/** A ref callback. A row moves with the mouse that drags its sheet, so a browser would end the drag by clicking it. */
export function suppressClickAfterDrag(element) {
  if (!element) return;
  let pointerDownY = 0;

  function handleClick(event) {
    // A click from a keyboard or a screen reader has a `detail` of 0.
    if (event.detail > 0 && Math.abs(event.clientY - pointerDownY) > MAX_CLICK_MOVEMENT) event.stopPropagation();
  }

  element.addEventListener('pointerdown', (event) => (pointerDownY = event.clientY), { capture: true });
  element.addEventListener('click', handleClick, { capture: true });
}
