import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTextFormat } from '../../hooks/useTextFormat';
import { describeStop } from '../../utils/describeStop';
import { formatDistance } from '../../utils/formatDistance';
import { StopSubtitle } from '../stop/StopSubtitle';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RouteBadge } from '../ui/RouteBadge';
import { Text } from '../ui/Text';
import { describeRouteList, RouteBadgeList } from './RouteBadgeList';

const PLACE_ICONS = {
  town: 'town',
  neighbourhood: 'town',
  airport: 'plane',
  cruise_terminal: 'ferry',
  ferry_terminal: 'ferry',
  hospital: 'hospital',
  beach: 'beach',
  landmark: 'landmark',
  church: 'landmark',
  education: 'school',
  hotel: 'hotel',
  shop: 'shop',
  street: 'street',
};

function ResultIcon({ result }) {
  if (result.kind === 'route') return <RouteBadge route={result} />;
  if (result.kind === 'place') return <IconTile icon={PLACE_ICONS[result.category] ?? 'pin'} tone="neutral" />;
  const isFerryStop = result.routes.some(({ vehicleKind }) => vehicleKind === 'ferry');
  return <IconTile icon={isFerryStop ? 'ferry' : 'bus'} isSquare />;
}

function describeResult(result, t) {
  if (result.kind === 'route') return describeRouteList([result], t);
  if (result.kind === 'stop') return describeStop(result, t);
  const locality = result.category === 'town' ? null : result.locality;
  return [result.otherName, t(`map.categories.${result.category}`), locality].filter(Boolean).join(' · ');
}

/** A stop, route or place of a `/v1/search` answer. */
export function SearchResultRow({ result, onPress }) {
  const { t } = useTextFormat();
  const isLargeText = useIsLargeText();
  const isStop = result.kind === 'stop';
  const description = describeResult(result, t);
  const distance = result.distanceMetres == null ? null : formatDistance(result.distanceMetres, t);
  const spokenParts = [
    result.name,
    isStop && t('map.search.stop'),
    description,
    isStop && describeRouteList(result.routes, t),
    distance,
  ];

  const icon = (
    <View style={styles.icon}>
      <ResultIcon result={result} />
    </View>
  );
  const distanceText = distance && (
    <Text variant="detail" tone="secondary" isTabular>
      {distance}
    </Text>
  );

  return (
    <ListRow
      testID="search-result"
      leading={!isLargeText && icon}
      title={result.name}
      subtitle={isStop ? null : description}
      trailing={isLargeText ? null : distanceText}
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => onPress(result)}
      style={styles.row}
    >
      {isStop && <StopSubtitle stop={result} />}
      {isLargeText && distanceText}
      {isStop && <RouteBadgeList routes={result.routes} />}
    </ListRow>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 10 }, icon: { minWidth: 44, alignItems: 'center' } });
