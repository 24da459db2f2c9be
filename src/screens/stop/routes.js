import { StopDetailScreen } from './StopDetailScreen';
import { TimetableScreen } from './TimetableScreen';

export const routes = [
  { name: 'StopDetail', path: 'stops/:stopId', getComponent: () => StopDetailScreen, presentation: 'map' },
  {
    name: 'Timetable',
    path: 'stops/:stopId/timetable',
    getComponent: () => TimetableScreen,
    presentation: 'map',
    titleKey: 'stop.timetable.title',
  },
];
