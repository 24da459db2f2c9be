import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderWithProviders } from '../../testing/renderWithProviders';
import { DateTimeField } from './DateTimeField';

const VALUE_MS = Date.parse('2026-07-01T10:30:00Z');

function renderField(props) {
  const onChange = jest.fn();
  renderWithProviders(<DateTimeField label="Pickup" valueMs={VALUE_MS} onChange={onChange} {...props} />);
  return onChange;
}

/** The props that the library receives for the 'date' or 'time' picker. */
async function getPickerProps(mode) {
  const input = await screen.findByLabelText(new RegExp(`^Pickup, ${mode}`));
  if (Platform.OS === 'ios') {
    return screen.UNSAFE_getAllByType(DateTimePicker).find(({ props }) => props.mode === mode).props;
  }
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  fireEvent.press(input);
  return openDialog.mock.lastCall[0];
}

test.each(['date', 'time'])('the %s picker uses the time zone of the network', async (mode) => {
  renderField();
  expect(await getPickerProps(mode)).toMatchObject({ mode, timeZoneName: 'Europe/Malta', value: new Date(VALUE_MS) });
});

test('a picked time is truncated to the minute', async () => {
  const onChange = renderField();
  const { onValueChange } = await getPickerProps('time');
  onValueChange({}, new Date('2026-07-01T16:45:20Z'));
  expect(onChange).toHaveBeenCalledWith(Date.parse('2026-07-01T16:45:00Z'));
});

test('the limits cover whole days in the time zone of the network', async () => {
  renderField({ minimumMs: VALUE_MS, maximumMs: Date.parse('2026-07-08T10:30:00Z') });
  expect(await getPickerProps('date')).toMatchObject({
    minimumDate: new Date('2026-06-30T22:00:00Z'),
    maximumDate: new Date('2026-07-08T21:59:59Z'),
  });
});

test('the error is rendered as an alert', async () => {
  renderField({ error: 'Too early' });
  expect(await screen.findByRole('alert')).toHaveTextContent('Too early');
});
