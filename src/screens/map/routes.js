import { MapHomeScreen } from './MapHomeScreen';
import { PlaceScreen } from './PlaceScreen';
import { SearchScreen } from './SearchScreen';

export const routes = [
  { name: 'MapHome', path: '', component: MapHomeScreen, presentation: 'map' },
  { name: 'Place', path: 'place', component: PlaceScreen, presentation: 'map' },
  { name: 'Search', path: 'search', component: SearchScreen, presentation: 'page' },
];
