import { GoScreen } from './go/GoScreen';
import { ItineraryScreen } from './itinerary/ItineraryScreen';
import { PlannerScreen } from './PlannerScreen';

export const routes = [
  { name: 'Planner', path: 'plan', component: PlannerScreen, presentation: 'map' },
  { name: 'Itinerary', path: 'itinerary', component: ItineraryScreen, presentation: 'map' },
  { name: 'Go', path: 'go', component: GoScreen, presentation: 'map', hidesTabBar: true },
];
