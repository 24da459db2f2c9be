import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useTextFormat } from '../../hooks/useTextFormat';
import { describeStop } from '../../utils/describeStop';
import { NextBuses, useNextBusesSpoken } from '../stop/NextBuses';
import { StopSubtitle } from '../stop/StopSubtitle';
import { RouteBadge } from '../ui/RouteBadge';
import { Skeleton } from '../ui/Skeleton';
import { FavouriteRow } from './FavouriteRow';

/** `board` is the stop's entry in `answer`, the API's boards; both are absent until they load. */
export function FavouriteStopRow({ label, board, answer, nowMs, isLoading, ...rowProps }) {
  const { t } = useTextFormat();
  const nextBuses = {
    departures: board?.departures ?? [],
    isClosed: board?.isClosed,
    routes: answer?.routes,
    answeredAt: answer?.now,
    nowMs,
  };
  const spokenBuses = useNextBusesSpoken(nextBuses);

  if (!board) {
    return (
      <FavouriteRow icon="bus" name={label} title={label} {...rowProps}>
        {isLoading && <Skeleton width="70%" height={40} style={styles.buses} />}
      </FavouriteRow>
    );
  }
  const { stop } = board;
  const spokenLabel = `${stop.name}, ${describeStop(stop, t)}. ${spokenBuses}`;
  return (
    <FavouriteRow icon="bus" name={stop.name} title={stop.name} aria-label={spokenLabel} {...rowProps}>
      <StopSubtitle stop={stop} />
      <View style={styles.buses}>
        <NextBuses {...nextBuses} />
      </View>
    </FavouriteRow>
  );
}

/** `route` is the API's route summary, absent until it loads. */
export function FavouriteRouteRow({ label, code, route, ...rowProps }) {
  const { t } = useTextFormat();
  const name = code ? t('favourites.routeName', { number: code }) : label;
  const leadingProps = route ? { leading: <RouteBadge route={route} /> } : { icon: 'route' };
  return <FavouriteRow name={name} title={route?.longName || label} {...leadingProps} {...rowProps} />;
}

export function FavouritePlaceRow({ label, locality, ...rowProps }) {
  const subtitle = locality === label ? null : locality;
  return <FavouriteRow icon="pin" tone="green" name={label} title={label} subtitle={subtitle} {...rowProps} />;
}

export function UnservedFavouriteRow({ label, ...rowProps }) {
  const { t } = useTextFormat();
  return (
    <FavouriteRow
      icon="alert"
      tone="amber"
      name={label}
      title={label}
      subtitle={t('favourites.unserved')}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({ buses: { marginTop: spacing.xs } });
