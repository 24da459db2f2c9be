import { createSelector } from '@reduxjs/toolkit';
import { getFavouriteKey } from '@waslet/core/favourites/favourite.js';
import { resolveRefId } from '@waslet/core/favourites/resolveFavourite.js';
import { useSelector } from 'react-redux';
import { useSavedNetwork } from '../../hooks/useSavedNetwork';
import { selectFavourites } from '../../store/favouritesSlice';

const selectFavouriteItems = createSelector([selectFavourites, (_state, network) => network], (favourites, network) =>
  favourites.map((favourite) => ({
    key: getFavouriteKey(favourite),
    favourite,
    currentId: network && favourite.kind !== 'place' ? resolveRefId(network, favourite) : favourite.refId,
  })),
);

/**
 * The rider's favourites as `[{ key, favourite, currentId }]`. `currentId` is the id of a stop or route in the saved
 * timetable; it is null for one that is no longer served, and for a place.
 */
export function useFavourites() {
  const network = useSavedNetwork();
  return useSelector((state) => selectFavouriteItems(state, network));
}
