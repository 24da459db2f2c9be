/** Returns an `onLayout` handler that calls `onHeightChange(height)`, except for a view that a browser has hidden. */
export function createHeightHandler(onHeightChange) {
  return ({ nativeEvent: { layout } }) => {
    if (layout.width > 0) onHeightChange(layout.height);
  };
}
