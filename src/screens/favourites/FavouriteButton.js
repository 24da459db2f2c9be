import { describeSubject, getFavouriteKey } from '@waslet/core/favourites/favourite.js';
import { IconButton } from '../../components/ui/IconButton';
import { useSignInGate } from '../../hooks/useSignInGate';
import { useTextFormat } from '../../hooks/useTextFormat';
import { playLightHaptic } from '../../services/haptics';
import { useFavouriteActions } from './useFavouriteActions';
import { useFavourites } from './useFavourites';

/** The heart of a stop, route or place; see `describeSubject` for `subject`. */
export function FavouriteButton({ kind, subject }) {
  const { t } = useTextFormat();
  const { addFavourite, removeFavourite } = useFavouriteActions();
  const subjectFields = describeSubject(kind, subject);
  const subjectKey = getFavouriteKey(subjectFields);
  const savedItem = useFavourites().find(
    ({ favourite, currentId }) => getFavouriteKey({ ...favourite, refId: currentId }) === subjectKey,
  );
  const addWhenSignedIn = useSignInGate(() => addFavourite(subjectFields));

  function handlePress() {
    playLightHaptic();
    if (savedItem) removeFavourite(savedItem.favourite);
    else addWhenSignedIn();
  }

  return (
    <IconButton
      icon="heart"
      label={t(savedItem ? 'favourites.remove' : 'favourites.add')}
      tone={savedItem ? 'red' : 'secondary'}
      isFilled={Boolean(savedItem)}
      onPress={handlePress}
    />
  );
}
