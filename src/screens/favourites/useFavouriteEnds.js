import { useMemo } from 'react';
import { useFavourites } from './useFavourites';

const isJourneyEnd = ({ favourite, currentId }) =>
  favourite.kind === 'place' || (favourite.kind === 'stop' && currentId !== null);

/** The favourite places and served stops, as `[{ key, kind, id, name, code, lat, lon }]`. */
export function useFavouriteEnds() {
  const items = useFavourites();
  return useMemo(
    () =>
      items.filter(isJourneyEnd).map(({ key, currentId, favourite: { kind, label, code, lat, lon } }) => ({
        key,
        kind,
        id: currentId ?? key,
        name: label,
        code,
        lat,
        lon,
      })),
    [items],
  );
}
