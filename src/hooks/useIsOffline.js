import { useSelector } from 'react-redux';

/** True while our own server cannot be reached, whatever the phone says about its connection. */
export function useIsOffline() {
  return useSelector((state) => state.network.isOffline);
}
