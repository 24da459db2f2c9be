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

test("the light theme keeps the feed's colour", () => {
  expect(getRouteLineColour('#45508F', lightTheme)).toBe('#45508F');
});
