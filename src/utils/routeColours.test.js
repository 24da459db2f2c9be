import { hex as getContrastRatio } from 'wcag-contrast';
import { darkTheme, lightTheme } from '../config/theme';
import { getRouteLineColour } from './routeColours';

test.each(['#45508F', '#000000', '#0000FF'])('a line in %s reaches 4.5:1 in the dark theme', (colour) => {
  const lineColour = getRouteLineColour(colour, darkTheme);
  expect(getContrastRatio(lineColour, darkTheme.colours.surface)).toBeGreaterThanOrEqual(4.5);
});

test('a bright colour is unchanged in the dark theme', () => {
  expect(getRouteLineColour('#FFB74D', darkTheme)).toBe('#FFB74D');
});

test.each(['#45508F', '#FFC107', '#C1CD23'])('%s is unchanged in the light theme', (colour) => {
  expect(getRouteLineColour(colour, lightTheme)).toBe(colour);
});

test.each(['#FCEDC7', '#FFFFFF', '#FFFF00'])('a line in %s reaches 1.6:1 in the light theme', (colour) => {
  const lineColour = getRouteLineColour(colour, lightTheme);
  expect(getContrastRatio(lineColour, lightTheme.colours.surface)).toBeGreaterThanOrEqual(1.6);
});
