import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { probeServer, useGetNetworkInfoQuery } from '../store/transitApi';
import { useIsOffline } from './useIsOffline';
import { useIsStartingUp } from './useIsStartingUp';
import { useIsWatched } from './useIsWatched';
import { useNetworkInfo } from './useNetworkInfo';
import { useServices } from './useServices';
import { useWarmUp } from './useWarmUp';

const ONLINE_POLL_INTERVAL_MS = 15 * 60_000;
const OFFLINE_POLL_INTERVAL_MS = 10_000;
const SECOND_PROBE_DELAY_MS = 2000;
const DOWNLOAD_RETRY_MS = 30_000;

// NetInfo only signals that the connection changed. Its own reachability test would contact a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Keeps the network info, the offline state and the saved timetable current. Mounted once, at the root. */
export function useNetworkSync() {
  const dispatch = useDispatch();
  const { savedNetwork } = useServices();
  const isInForeground = useIsWatched();
  const isOffline = useIsOffline();
  const networkInfo = useNetworkInfo();
  // Decoding the saved network blocks the thread, so it waits for the first map unless it is the only source of answers.
  const isDecodingDeferred = useIsStartingUp() && !isOffline;

  const pollIntervalMs = isOffline || !networkInfo ? OFFLINE_POLL_INTERVAL_MS : ONLINE_POLL_INTERVAL_MS;
  useGetNetworkInfoQuery(undefined, { pollingInterval: isInForeground ? pollIntervalMs : 0 });

  useEffect(() => {
    if (!isInForeground) return undefined;
    let secondProbeTimer;
    // NetInfo also calls a new listener once, which covers the return to the foreground.
    const unsubscribe = NetInfo.addEventListener(() => {
      dispatch(probeServer());
      // The event can precede the change that it reports, or arrive while an earlier probe is in flight.
      clearTimeout(secondProbeTimer);
      secondProbeTimer = setTimeout(() => dispatch(probeServer()), SECOND_PROBE_DELAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(secondProbeTimer);
    };
  }, [dispatch, isInForeground]);

  useEffect(() => {
    if (!networkInfo || isDecodingDeferred) return undefined;
    const updateNetwork = () =>
      savedNetwork.update(networkInfo).then(
        () => clearInterval(retryTimer),
        (error) => console.info(`The saved timetable was not updated: ${error.message}`),
      );
    const retryTimer = setInterval(updateNetwork, DOWNLOAD_RETRY_MS);
    updateNetwork();
    return () => clearInterval(retryTimer);
  }, [savedNetwork, networkInfo, isDecodingDeferred]);

  useWarmUp();
}
