const DEFAULT_ROOT_FONT_SIZE = 16;
const fontScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;

/** The browser's font size setting as a factor; 1 is the default size. */
export function useFontScale() {
  return fontScale;
}
