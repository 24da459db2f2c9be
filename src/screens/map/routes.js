import { MapHomeScreen } from './MapHomeScreen';
import { PlaceScreen } from './PlaceScreen';
import { SearchScreen } from './SearchScreen';

export const routes = [
  { name: 'MapHome', path: '', getComponent: () => MapHomeScreen, presentation: 'map' },
  { name: 'Place', path: 'place', getComponent: () => PlaceScreen, presentation: 'map' },
  { name: 'Search', path: 'search', getComponent: () => SearchScreen, presentation: 'page' },
];
