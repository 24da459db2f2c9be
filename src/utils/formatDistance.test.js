import { createI18n } from '../locales/i18n';
import { formatDistance } from './formatDistance';

const { t } = createI18n('en');

test.each([
  [0, '10 m'],
  [84, '80 m'],
  [996, '1 km'],
  [1240, '1.2 km'],
  [14_400, '14 km'],
])('formats %d metres as %s', (metres, expectedText) => {
  expect(formatDistance(metres, t)).toBe(expectedText);
});
