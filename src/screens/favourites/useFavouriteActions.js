import { getFavouriteKey, MAX_FAVOURITE_COUNT } from '@waslet/core/favourites/favourite.js';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { useToast } from '../../components/ui/Toast';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useClock } from '../../hooks/useNowMs';
import { useTextFormat } from '../../hooks/useTextFormat';
import { createUuid } from '../../services/createUuid';
import { refreshFavourites, selectFavourites, writeFavourite } from '../../store/favouritesSlice';
import { updateProfile } from '../../store/profileThunks';
import { selectProfile, selectUser } from '../../store/sessionSlice';
import { usePushPermission } from '../account/usePushPermission';

/** Changes to the signed-in rider's favourites. Each shows at once; a failed one is undone and explained. */
export function useFavouriteActions() {
  const { t } = useTextFormat();
  const dispatch = useDispatch();
  const store = useStore();
  const clock = useClock();
  const showToast = useToast();
  const showError = useErrorToast();
  const uid = useSelector(selectUser)?.uid;
  const isPushEnabled = useSelector(selectProfile)?.pushEnabled;
  const { blocker, requestPermission } = usePushPermission();

  const writeEntry = (key, favourite) => dispatch(writeFavourite({ uid, key, favourite })).unwrap();
  const saveFavourite = (favourite) => writeEntry(getFavouriteKey(favourite), favourite);

  /** Asks for permission and switches the account's pushes on. Resolves to whether permission is granted. */
  async function enablePushes() {
    const isGranted = await requestPermission();
    if (isGranted && !isPushEnabled) dispatch(updateProfile({ pushEnabled: true })).catch(showError);
    return isGranted;
  }

  async function setNotify(favourite, notify) {
    if (notify && !(await enablePushes())) return;
    await saveFavourite({ ...favourite, notify }).catch(showError);
  }

  /** `subjectFields` come from `describeSubject`. */
  async function addFavourite(subjectFields) {
    // Just after a sign-in the list is not loaded, and a write would replace an entry that the account already has.
    if (store.getState().favourites.entries === null) {
      const { error } = await dispatch(refreshFavourites({ uid }));
      if (error) return showError(error);
    }
    const keys = selectFavourites(store.getState()).map(getFavouriteKey);
    if (keys.includes(getFavouriteKey(subjectFields))) return showToast({ message: t('favourites.saved') });
    if (keys.length >= MAX_FAVOURITE_COUNT) return showError({ code: 'too_many_favourites' });

    const createdAt = new Date(clock.getTimeMs()).toISOString();
    const favourite = { ...subjectFields, id: createUuid(), notify: false, createdAt };
    const notifyAction = { actionLabel: t('favourites.notifyMe'), onAction: () => setNotify(favourite, true) };
    const confirmSave = () => showToast({ message: t('favourites.saved'), ...(blocker ? {} : notifyAction) });
    return saveFavourite(favourite).then(confirmSave, showError);
  }

  function removeFavourite(favourite) {
    const offerUndo = () =>
      showToast({
        message: t('favourites.removed'),
        actionLabel: t('favourites.undo'),
        onAction: () => saveFavourite(favourite).catch(showError),
      });
    return writeEntry(getFavouriteKey(favourite), null).then(offerUndo, showError);
  }

  return { addFavourite, removeFavourite, setNotify, enablePushes };
}
