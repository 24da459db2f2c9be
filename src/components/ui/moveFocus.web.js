/** Moves the keyboard's and the screen reader's focus to `element`, without making it a tab stop. */
export function moveFocus(element) {
  element.tabIndex = -1;
  element.style.outline = 'none';
  element.focus({ preventScroll: true });
}
