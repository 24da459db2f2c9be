import { onAuthStateChanged } from 'firebase/auth';
import { useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useIsWatched } from '../../hooks/useIsWatched';
import { useServices } from '../../hooks/useServices';
import { getDeviceLanguage } from '../../locales/languages';
import { refreshFavourites } from '../../store/favouritesSlice';
import { synchroniseProfile } from '../../store/profileThunks';
import { selectUser } from '../../store/sessionSlice';
import { followAuthUser } from '../../store/sessionThunks';
import { useGetWalletQuery } from '../../store/walletApi';
import { selectWallet } from '../../store/walletSlice';

/** Keeps the language, the session, the profile and the favourites current. Mounted once, at the root. */
export function useAccountSync() {
  const { i18n } = useTranslation();
  const dispatch = useDispatch();
  const { auth } = useServices();
  const uid = useSelector(selectUser)?.uid;
  const language = useSelector((state) => state.device.language) ?? getDeviceLanguage();
  const isInForeground = useIsWatched();
  const isOffline = useIsOffline();

  // The first wallet is fetched here, so that My Cards opens offline. Its screens refresh it.
  const hasWallet = useSelector((state) => selectWallet(state) !== null);
  useGetWalletQuery(undefined, { skip: !uid || hasWallet || isOffline });

  useLayoutEffect(() => {
    if (i18n.language !== language) i18n.changeLanguage(language);
  }, [i18n, language]);

  useEffect(() => onAuthStateChanged(auth, () => dispatch(followAuthUser())), [auth, dispatch]);

  useEffect(() => {
    if (!uid || !isInForeground || isOffline) return;
    dispatch(refreshFavourites({ uid }));
    dispatch(synchroniseProfile(language)).catch((error) => console.info(`The profile was not read: ${error.message}`));
  }, [dispatch, uid, language, isInForeground, isOffline]);
}
