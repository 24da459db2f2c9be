import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { FieldError } from './FieldError';

const listAnnouncements = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([message]) => message);

beforeEach(() => jest.clearAllMocks());

test('an error is announced explicitly only on iOS, which has no live regions', () => {
  render(<FieldError message="Too early" />);
  expect(listAnnouncements()).toEqual(Platform.select({ ios: ['Too early'], android: [] }));
});

test('an unchanged error is not announced again', () => {
  const { rerender } = render(<FieldError message="Too early" />);
  jest.clearAllMocks();
  rerender(<FieldError message="Too early" />);
  expect(listAnnouncements()).toEqual([]);
});

test('a field without an error announces nothing', () => {
  render(<FieldError />);
  expect(listAnnouncements()).toEqual([]);
});
