import { screen } from '@testing-library/react-native';
import { createDeparture, createRoute, getTimeAfter, NOW_MS } from '../../testing/departureFixtures';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { NearbyStopRow } from './NearbyStopRow';

const ROW_PROPS = {
  stop: { id: 'A', name: 'Bombi' },
  departures: [createDeparture({ inSeconds: 270, delaySeconds: 0 })],
  routes: [createRoute('13')],
  answeredAt: getTimeAfter(0),
};

const createRow = (elapsedSeconds) => <NearbyStopRow {...ROW_PROPS} nowMs={NOW_MS + elapsedSeconds * 1000} />;

test('a tick that crosses a minute boundary updates the countdown', async () => {
  renderWithProviders(createRow(25));
  await screen.findByRole('button', { name: /5 minutes/ });
  screen.rerender(createRow(35));
  expect(screen.getByRole('button')).toHaveAccessibleName(/4 minutes/);
});

test('a tick that makes the answer stale removes the live mark within the same minute', async () => {
  renderWithProviders(createRow(55));
  await screen.findByRole('button', { name: /4 minutes, live/ });
  screen.rerender(createRow(65));
  expect(screen.getByRole('button')).toHaveAccessibleName(/4 minutes, scheduled/);
});
