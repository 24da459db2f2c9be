import { Platform } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { badge: 6, field: 8, card: 12, floating: 16, sheet: 20, full: 999 };
export const motionMs = { fast: 150, normal: 250, slow: 400 };

export const TOUCH_TARGET = 44;
export const PAGE_MAX_WIDTH = 640;
export const WIDE_LAYOUT_MIN_WIDTH = 900;
/** A phone on its side is at least this wide and at most this high. */
export const LANDSCAPE_PHONE = { minWidth: 560, maxHeight: 500 };

export const fonts = {
  regular: 'Outfit_400Regular',
  medium: 'Outfit_500Medium',
  semibold: 'Outfit_600SemiBold',
  bold: 'Outfit_700Bold',
};

/** Phones scale points by the system text size. Browsers scale only `rem`. */
const toScalableSize = (points) => Platform.select({ web: `${points / 16}rem`, default: points });

const createTextStyle = (fontFamily, size, lineHeight) => ({
  fontFamily,
  fontSize: toScalableSize(size),
  lineHeight: toScalableSize(lineHeight),
});

export const typography = {
  hero: createTextStyle(fonts.bold, 28, 34),
  tabTitle: createTextStyle(fonts.bold, 22, 28),
  sheetTitle: createTextStyle(fonts.bold, 18, 23),
  countdown: { ...createTextStyle(fonts.bold, 18, 22), fontVariant: ['tabular-nums'] },
  rowTitle: createTextStyle(fonts.semibold, 16, 21),
  body: createTextStyle(fonts.regular, 15, 21),
  bodyStrong: createTextStyle(fonts.semibold, 15, 21),
  detail: createTextStyle(fonts.regular, 13, 18),
  detailStrong: createTextStyle(fonts.semibold, 13, 18),
  caption: createTextStyle(fonts.medium, 12, 16),
  label: { ...createTextStyle(fonts.semibold, 12, 16), letterSpacing: 0.6, textTransform: 'uppercase' },
  input: { fontFamily: fonts.regular, fontSize: toScalableSize(16) },
};

// In a tone, `text` is for text and buttons, `tint` for the ground behind that text, `bright` for large fills only,
// and `contrast` for text on a `text` fill.
export const lightTheme = {
  isDark: false,
  colours: {
    page: '#F4F5F7',
    surface: '#FFFFFF',
    raised: '#FFFFFF',
    border: '#DFE1E6',
    hairline: '#EBECF0',
    outline: '#8590A2',
    ink: '#172B4D',
    secondary: '#646F83',
    navy: '#023C69',
    white: '#FFFFFF',
    pressed: 'rgba(23, 43, 77, 0.08)',
    scrim: 'rgba(9, 30, 66, 0.5)',
  },
  tones: {
    blue: { text: '#0A72BB', tint: '#E6F4FF', bright: '#0C8CE5', contrast: '#FFFFFF' },
    green: { text: '#2E7D32', tint: '#E8F5E9', bright: '#4CAF50', contrast: '#FFFFFF' },
    amber: { text: '#AA5D00', tint: '#FFF4E5', bright: '#FF991F', contrast: '#FFFFFF' },
    red: { text: '#CD310A', tint: '#FFEBE6', bright: '#DE350B', contrast: '#FFFFFF' },
    neutral: { text: '#646F83', tint: '#F4F5F7', bright: '#A5ADBA', contrast: '#FFFFFF' },
  },
  shadows: {
    card: { boxShadow: '0 2px 4px rgba(9, 30, 66, 0.1)' },
    floating: { boxShadow: '0 4px 8px rgba(9, 30, 66, 0.15)' },
  },
};

export const darkTheme = {
  isDark: true,
  colours: {
    page: '#121212',
    surface: '#1E1E1E',
    raised: '#383838',
    border: '#383838',
    hairline: '#2C2C2C',
    outline: '#757575',
    ink: '#EEEEEE',
    secondary: '#AAAAAA',
    navy: '#023C69',
    white: '#FFFFFF',
    pressed: 'rgba(255, 255, 255, 0.1)',
    scrim: 'rgba(0, 0, 0, 0.65)',
  },
  tones: {
    blue: { text: '#46B7FF', tint: '#0D2744', bright: '#0C8CE5', contrast: '#121212' },
    green: { text: '#66BB6A', tint: '#1B3A1D', bright: '#4CAF50', contrast: '#121212' },
    amber: { text: '#FFB74D', tint: '#3D2E0A', bright: '#FF991F', contrast: '#121212' },
    red: { text: '#EF5350', tint: '#3D1414', bright: '#DE350B', contrast: '#121212' },
    neutral: { text: '#AAAAAA', tint: '#2C2C2C', bright: '#757575', contrast: '#121212' },
  },
  shadows: {
    card: { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.4)' },
    floating: { boxShadow: '0 4px 8px rgba(0, 0, 0, 0.5), 0 0 0 1px #383838' },
  },
};

/** The foreground colour of `tone`: a key of `theme.tones` or of `theme.colours`. */
export function getToneColour(theme, tone) {
  return theme.tones[tone]?.text ?? theme.colours[tone];
}

export function getTheme(colourScheme) {
  return colourScheme === 'dark' ? darkTheme : lightTheme;
}
