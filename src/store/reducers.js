import { accountApi } from './accountApi';
import { alertsSlice } from './alertsSlice';
import { deviceSlice } from './deviceSlice';
import { favouritesSlice } from './favouritesSlice';
import { activeJourneySlice } from './activeJourneySlice';
import { journeyPreferencesSlice } from './journeyPreferencesSlice';
import { boardSlice } from './boardSlice';
import { bookingsSlice } from './bookingsSlice';
import { networkSlice } from './networkSlice';
import { mapSlice } from './mapSlice';
import { persistSlice } from './persistSlice';
import { remindersSlice } from './remindersSlice';
import { sessionSlice } from './sessionSlice';
import { transitApi } from './transitApi';
import { walletSlice } from './walletSlice';

export const reducers = {
  [transitApi.reducerPath]: transitApi.reducer,
  [accountApi.reducerPath]: accountApi.reducer,
  device: persistSlice(deviceSlice),
  session: persistSlice(sessionSlice),
  favourites: persistSlice(favouritesSlice, ['uid', 'entries']),
  wallet: persistSlice(walletSlice),
  bookings: persistSlice(bookingsSlice),
  network: persistSlice(networkSlice, ['info', 'clockOffsetMs']),
  alerts: persistSlice(alertsSlice),
  board: persistSlice(boardSlice),
  journeyPreferences: persistSlice(journeyPreferencesSlice),
  activeJourney: persistSlice(activeJourneySlice),
  reminders: persistSlice(remindersSlice),
  map: persistSlice(mapSlice),
};
