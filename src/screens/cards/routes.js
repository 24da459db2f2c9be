import { CardDetailScreen } from './CardDetailScreen';
import { CardsScreen } from './CardsScreen';
import { LinkCardScreen } from './LinkCardScreen';

const pages = [
  { name: 'LinkCard', path: 'link-card', component: LinkCardScreen, titleKey: 'cards.link.title' },
  { name: 'CardDetail', path: 'cards/:sourceId', component: CardDetailScreen, titleKey: 'cards.detailTitle' },
];

export const routes = [
  {
    name: 'Cards',
    path: 'cards',
    component: CardsScreen,
    presentation: 'tab',
    titleKey: 'common.tabs.cards',
    icon: 'card',
  },
  ...pages.map((page) => ({ ...page, presentation: 'page' })),
];
