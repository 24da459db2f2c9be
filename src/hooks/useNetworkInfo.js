import { useSelector } from 'react-redux';

/** The last body of `/v1/network`, kept across restarts. Null until the app has reached the server once. */
export function useNetworkInfo() {
  return useSelector((state) => state.network.info);
}
