import { createDirectOption, createPoint, getTimeMs } from '@waslet/core/guidance/testing/journeyFixture.js';

import { useRiderLocation } from '../../../hooks/useRiderLocation';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { useGuidance } from './useGuidance';

jest.mock('../../../hooks/useRiderLocation', () => ({
  RiderLocationProvider: ({ children }) => children,
  useRiderLocation: jest.fn(),
}));

const OPTION = createDirectOption();

test('a journey that is not under Go has no problem for a distant viewer', () => {
  const nowMs = getTimeMs(14);
  useRiderLocation.mockReturnValue({ position: { ...createPoint(0, 5000), timeMs: nowMs } });
  const onGuidance = jest.fn();
  function Probe() {
    onGuidance(useGuidance({ link: { id: OPTION.id }, option: OPTION, vehicles: [], nowMs }));
    return null;
  }
  renderWithProviders(<Probe />);
  expect(onGuidance).toHaveBeenLastCalledWith(expect.objectContaining({ problem: null }));
});
