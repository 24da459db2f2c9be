import { StopDetailScreen } from './StopDetailScreen';
import { TimetableScreen } from './TimetableScreen';

export const routes = [
  { name: 'StopDetail', path: 'stops/:stopId', component: StopDetailScreen, presentation: 'map' },
  {
    name: 'Timetable',
    path: 'stops/:stopId/timetable',
    component: TimetableScreen,
    presentation: 'page',
    titleKey: 'stop.timetable.title',
  },
];
