import { useSyncExternalStore } from 'react';
import { useServices } from './useServices';

/** The core network built from the timetable saved on the phone, or null until there is one. */
export function useSavedNetwork() {
  const { savedNetwork } = useServices();
  return useSyncExternalStore(savedNetwork.subscribe, savedNetwork.getNetwork);
}
