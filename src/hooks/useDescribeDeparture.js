import { describeDeparture } from '../utils/describeDeparture';
import { useTextFormat } from './useTextFormat';

/** Returns `describeDeparture` bound to the rider's language and the network's time zone. */
export function useDescribeDeparture() {
  const format = useTextFormat();
  return (subject) => describeDeparture(subject, format);
}
