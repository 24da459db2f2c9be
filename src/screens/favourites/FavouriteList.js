import { getRoutesPath, getStopBoardsPath } from '@waslet/core/api/paths.js';
import { findLocality } from '@waslet/core/places/locality.js';
import { useSelector } from 'react-redux';
import { useThrottledCallback } from 'use-debounce';
import { PushNotice } from '../../components/account/PushNotice';
import {
  FavouritePlaceRow,
  FavouriteRouteRow,
  FavouriteStopRow,
  UnservedFavouriteRow,
} from '../../components/favourites/FavouriteKindRows';
import { LiveDataNotice } from '../../components/stop/LiveDataNotice';
import { Banner } from '../../components/ui/Banner';
import { Section } from '../../components/ui/Section';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNowMs } from '../../hooks/useNowMs';
import { useSavedNetwork } from '../../hooks/useSavedNetwork';
import { useTextFormat } from '../../hooks/useTextFormat';
import { useTransit } from '../../hooks/useTransit';
import { useTranslateLocality } from '../../hooks/useTranslateLocality';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { selectProfile } from '../../store/sessionSlice';
import { findById } from '../../utils/findById';
import { usePushPermission } from '../account/usePushPermission';
import { useFavouriteActions } from './useFavouriteActions';

const DOUBLE_TAP_MS = 400;
const KINDS = ['stop', 'route', 'place'];
const BOARDS_POLL_INTERVAL_MS = 30_000;
const COUNTDOWN_TICK_MS = 5000;

/** `items` come from `useFavourites`. */
export function FavouriteList({ items, isEditing }) {
  const { t, language } = useTextFormat();
  const openScreen = useOpenScreen();
  const showError = useErrorToast();
  const nowMs = useNowMs(COUNTDOWN_TICK_MS);
  const isOffline = useIsOffline();
  const places = useSavedNetwork()?.places;
  const translateLocality = useTranslateLocality();
  const profile = useSelector(selectProfile);
  const { blocker, isGranted } = usePushPermission();
  const { removeFavourite, setNotify, enablePushes } = useFavouriteActions();
  // The next row moves under the finger, where the second half of a double tap would remove it too.
  const removeOnce = useThrottledCallback(removeFavourite, DOUBLE_TAP_MS, { trailing: false });

  const listItems = (kind) => items.filter(({ favourite }) => favourite.kind === kind);
  const stopIds = listItems('stop').flatMap(({ currentId }) => currentId ?? []);
  const boards = useTransit(stopIds.length > 0 ? getStopBoardsPath(stopIds, { lang: language }) : null, {
    pollIntervalMs: BOARDS_POLL_INTERVAL_MS,
    showSavedFirst: true,
  });
  const routes = useTransit(listItems('route').length > 0 ? getRoutesPath() : null, { showSavedFirst: true });
  const arePushesPaused =
    !blocker && items.some(({ favourite }) => favourite.notify) && (!isGranted || profile?.pushEnabled === false);

  function renderRow({ key, favourite, currentId }) {
    const { kind, label, code, lat, lon, notify } = favourite;
    const rowProps = {
      label,
      notify,
      isEditing,
      isNotifyDisabled: blocker !== null || isOffline,
      onNotifyChange: (isOn) => setNotify(favourite, isOn),
      onRemove: () => (isOffline ? showError({ code: 'offline' }) : removeOnce(favourite)),
    };
    const openPosition = () => openScreen('Place', { lat, lon, name: label });

    if (kind === 'place') {
      const locality = places && translateLocality(findLocality(places, favourite), favourite);
      return <FavouritePlaceRow key={key} locality={locality} onOpen={openPosition} {...rowProps} />;
    }
    if (currentId === null) {
      const openAlternatives = kind === 'stop' ? openPosition : () => openScreen('Search');
      return <UnservedFavouriteRow key={key} onOpen={openAlternatives} {...rowProps} isEditing />;
    }
    if (kind === 'route') {
      const route = findById(routes.data?.routes ?? [], currentId);
      const openRoute = () => openScreen('RouteDetail', { routeId: currentId });
      return <FavouriteRouteRow key={key} code={code} route={route} onOpen={openRoute} {...rowProps} />;
    }
    return (
      <FavouriteStopRow
        key={key}
        board={boards.data?.boards.find(({ stop }) => stop.id === currentId)}
        answer={boards.data}
        nowMs={nowMs}
        isLoading={boards.isLoading}
        onOpen={() => openScreen('StopDetail', { stopId: currentId })}
        {...rowProps}
      />
    );
  }

  return (
    <>
      <LiveDataNotice
        isOffline={boards.isOffline}
        realtime={boards.isFromTimetable ? undefined : boards.data?.realtime}
        isRetrying={boards.isFetching}
        onRetry={boards.refetch}
      />
      <PushNotice blocker={blocker} />
      {arePushesPaused && (
        <Banner
          icon="bellOff"
          title={t('favourites.pushesPaused')}
          actionLabel={t('favourites.turnOn')}
          onAction={enablePushes}
        />
      )}
      {KINDS.filter((kind) => listItems(kind).length > 0).map((kind) => (
        <Section key={kind} label={t(`favourites.groups.${kind}`)}>
          {listItems(kind).map(renderRow)}
        </Section>
      ))}
    </>
  );
}
