import { activeJourneySlice } from './activeJourneySlice';
import { journeyPreferencesSlice } from './journeyPreferencesSlice';
import { boardSlice } from './boardSlice';
import { networkSlice } from './networkSlice';
import { mapSlice } from './mapSlice';
import { persistSlice } from './persistSlice';
import { remindersSlice } from './remindersSlice';
import { transitApi } from './transitApi';

export const reducers = {
  [transitApi.reducerPath]: transitApi.reducer,
  network: persistSlice(networkSlice, ['info', 'clockOffsetMs']),
  board: persistSlice(boardSlice),
  journeyPreferences: persistSlice(journeyPreferencesSlice),
  activeJourney: persistSlice(activeJourneySlice),
  reminders: persistSlice(remindersSlice),
  map: persistSlice(mapSlice),
};
