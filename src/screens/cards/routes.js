import { CardDetailScreen } from './CardDetailScreen';
import { CardsScreen } from './CardsScreen';
import { LinkCardScreen } from './LinkCardScreen';

const pages = [
  { name: 'LinkCard', path: 'link-card', getComponent: () => LinkCardScreen, titleKey: 'cards.link.title' },
  { name: 'CardDetail', path: 'cards/:sourceId', getComponent: () => CardDetailScreen, titleKey: 'cards.detailTitle' },
];

export const routes = [
  {
    name: 'Cards',
    path: 'cards',
    getComponent: () => CardsScreen,
    presentation: 'tab',
    titleKey: 'common.tabs.cards',
    icon: 'card',
  },
  ...pages.map((page) => ({ ...page, presentation: 'page' })),
];
