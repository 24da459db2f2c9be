import { BookScreen } from './BookScreen';
import { BookingDetailScreen } from './detail/BookingDetailScreen';
import { OnDemandScreen } from './onDemand/OnDemandScreen';
import { ShuttleScreen } from './shuttle/ShuttleScreen';

const pages = [
  {
    name: 'OnDemand',
    path: 'book/on-demand',
    getComponent: () => OnDemandScreen,
    titleKey: 'bookings.on_demand.formTitle',
  },
  { name: 'Shuttle', path: 'book/shuttle', getComponent: () => ShuttleScreen, titleKey: 'bookings.shuttle.formTitle' },
  {
    name: 'BookingDetail',
    path: 'bookings/:bookingId',
    getComponent: () => BookingDetailScreen,
    titleKey: 'bookings.ticket.title',
  },
];

export const routes = [
  {
    name: 'Book',
    path: 'book',
    getComponent: () => BookScreen,
    presentation: 'tab',
    titleKey: 'common.tabs.book',
    icon: 'ticket',
  },
  ...pages.map((page) => ({ ...page, presentation: 'page' })),
];
