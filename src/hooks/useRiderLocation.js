import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { preloaded } from '../startUp/preloaded';
import { useIsWatched } from './useIsWatched';
import { useClock } from './useNowMs';

const WATCH_OPTIONS = { accuracy: Location.Accuracy.High, distanceInterval: 10, mayShowUserSettingsDialog: false };
const PRECISE_WATCH_OPTIONS = { ...WATCH_OPTIONS, accuracy: Location.Accuracy.Highest, distanceInterval: 0 };

const RiderLocationContext = createContext(null);

/**
 * `{ status, position, requestPermission }`. `status` is 'pending', 'granted' or 'denied'; location services that are
 * switched off count as denied. `position` is `{ lat, lon, accuracyMetres, timeMs }` on the server's clock, or null.
 * While a caller with `isPrecise` is mounted, positions also arrive when the rider does not move.
 */
export function useRiderLocation({ isPrecise = false } = {}) {
  const { setPreciseCallerCount, ...location } = useContext(RiderLocationContext);

  useEffect(() => {
    if (!isPrecise) return undefined;
    setPreciseCallerCount((count) => count + 1);
    return () => setPreciseCallerCount((count) => count - 1);
  }, [isPrecise, setPreciseCallerCount]);

  return location;
}

function createPosition({ latitude, longitude, accuracy }, clock) {
  return { lat: latitude, lon: longitude, accuracyMetres: accuracy, timeMs: clock.getTimeMs() };
}

async function readLocationStatus() {
  const permission = await Location.getForegroundPermissionsAsync();
  const { granted } =
    permission.status === 'undetermined' ? await Location.requestForegroundPermissionsAsync() : permission;
  return granted && (await Location.hasServicesEnabledAsync()) ? 'granted' : 'denied';
}

/** Shows the system prompt where it can still appear, and otherwise opens the app's settings on a phone. */
async function promptForLocation() {
  const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
  if (Platform.OS === 'web' || (!granted && canAskAgain)) await Location.requestForegroundPermissionsAsync();
  else if (Platform.OS === 'android' && granted) await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  else await Linking.openSettings();
}

/** Watches the position while the app is in the foreground. */
export function RiderLocationProvider({ children }) {
  const clock = useClock();
  const isInForeground = useIsWatched();
  const [status, setStatus] = useState(preloaded.coordinates ? 'granted' : 'pending');
  const [position, setPosition] = useState(() => preloaded.coordinates && createPosition(preloaded.coordinates, clock));
  const [preciseCallerCount, setPreciseCallerCount] = useState(0);
  const watchOptions = preciseCallerCount > 0 ? PRECISE_WATCH_OPTIONS : WATCH_OPTIONS;

  useEffect(() => {
    if (isInForeground) readLocationStatus().then(setStatus, () => setStatus('denied'));
  }, [isInForeground]);

  useEffect(() => {
    if (status !== 'granted' || !isInForeground) return undefined;
    const pendingSubscription = Location.watchPositionAsync(watchOptions, ({ coords }) =>
      setPosition(createPosition(coords, clock)),
    ).catch(() => setStatus('denied'));
    return () => {
      pendingSubscription.then((subscription) => subscription?.remove());
    };
  }, [status, isInForeground, clock, watchOptions]);

  const requestPermission = useCallback(async () => {
    await promptForLocation();
    const nextStatus = await readLocationStatus();
    setStatus(nextStatus);
    return nextStatus;
  }, []);

  const location = useMemo(
    () => ({ status, position: status === 'granted' ? position : null, requestPermission, setPreciseCallerCount }),
    [status, position, requestPermission],
  );
  return <RiderLocationContext value={location}>{children}</RiderLocationContext>;
}
