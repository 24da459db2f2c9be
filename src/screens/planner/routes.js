import { GoScreen } from './go/GoScreen';
import { ItineraryScreen } from './itinerary/ItineraryScreen';
import { PlannerScreen } from './PlannerScreen';

export const routes = [
  { name: 'Planner', path: 'plan', getComponent: () => PlannerScreen, presentation: 'map' },
  { name: 'Itinerary', path: 'itinerary', getComponent: () => ItineraryScreen, presentation: 'map' },
  { name: 'Go', path: 'go', getComponent: () => GoScreen, presentation: 'map', hidesTabBar: true },
];
