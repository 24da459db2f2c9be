import { FavouritesScreen } from './FavouritesScreen';

export const routes = [
  {
    name: 'Favourites',
    path: 'favourites',
    getComponent: () => FavouritesScreen,
    presentation: 'tab',
    titleKey: 'common.tabs.favourites',
    icon: 'heart',
  },
];
