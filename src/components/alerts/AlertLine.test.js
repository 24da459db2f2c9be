import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { AlertLine } from './AlertLine';

const CLOSURE = { id: 'closure', title: 'Bombi stop closed', severity: 'severe', effect: 'noService' };
const DETOUR = { id: 'detour', title: '', severity: 'warning', effect: 'detour' };

test('a single alert opens on the first press', async () => {
  const handlePressAlert = jest.fn();
  renderWithProviders(<AlertLine alerts={[CLOSURE]} onPressAlert={handlePressAlert} />);
  fireEvent.press(await screen.findByRole('button', { name: 'Severe disruption: Bombi stop closed' }));
  expect(handlePressAlert).toHaveBeenCalledWith('closure');
});

test('several alerts are folded to a count until pressed', async () => {
  renderWithProviders(<AlertLine alerts={[CLOSURE, DETOUR]} />);
  expect(screen.queryByText(CLOSURE.title)).toBeNull();
  fireEvent.press(await screen.findByRole('button', { name: '2 service alerts' }));
  expect(screen.getByText(CLOSURE.title)).toBeVisible();
});

test('an alert without a title is named by its effect', async () => {
  renderWithProviders(<AlertLine alerts={[DETOUR]} />, { language: 'mt' });
  expect(await screen.findByText('Devjazzjoni')).toBeVisible();
});
