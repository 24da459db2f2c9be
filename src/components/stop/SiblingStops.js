import { memo } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { useTextFormat } from '../../hooks/useTextFormat';
import { createStyles } from '../../hooks/useTheme';
import { getBaysLabel } from '../../utils/describeStop';
import { describeRouteList, RouteBadgeList } from '../search/RouteBadgeList';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/Section';
import { Text } from '../ui/Text';

function SignTile({ platform, icon }) {
  return (
    <View style={useStyles().sign}>
      {platform ? (
        <Text variant="bodyStrong" tone="blue" isCentred>
          {platform}
        </Text>
      ) : (
        <Icon name={icon} size={20} tone="blue" />
      )}
    </View>
  );
}

function SiblingRow({ sibling, routes, onPress }) {
  const { t } = useTextFormat();
  const { id, name, code, platform, towards, relation, routeIds, distanceMetres } = sibling;
  const title = towards ? t('stop.siblings.towards', { towards }) : name;
  const distance = t('stop.siblings.distance', { metres: Math.round(distanceMetres) });
  const subtitle = [code && t('stop.code', { code }), distance].filter(Boolean).join(' · ');
  const siblingRoutes = routes.filter((route) => routeIds.includes(route.id));
  const spokenParts = [platform && t('stop.bay', { platform }), title, subtitle, describeRouteList(siblingRoutes, t)];
  return (
    <ListRow
      leading={<SignTile platform={platform} icon={relation === 'opposite' ? 'swap' : 'pin'} />}
      title={title}
      subtitle={subtitle}
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => onPress(id)}
    >
      <RouteBadgeList routes={siblingRoutes} />
    </ListRow>
  );
}

function comparePlatforms(first, second) {
  return (first.platform ?? '').localeCompare(second.platform ?? '', 'en', { numeric: true });
}

/**
 * The stop across the road and a terminus's other bays, each with its badges from `routes`. For a bay of a
 * station, it adds a row for the combined board of all the bays.
 */
export const SiblingStops = memo(function SiblingStops({ stop, siblings, routes, onPressStop }) {
  const { stationId } = stop;
  const { t } = useTextFormat();
  const styles = useStyles();
  const oppositeStops = siblings.filter(({ relation }) => relation === 'opposite');
  const bays = siblings.filter(({ relation }) => relation === 'bay').sort(comparePlatforms);
  const renderRow = (sibling) => (
    <SiblingRow key={sibling.id} sibling={sibling} routes={routes} onPress={onPressStop} />
  );
  return (
    <>
      {oppositeStops.length > 0 && <SectionLabel style={styles.label}>{t('stop.siblings.opposite')}</SectionLabel>}
      {oppositeStops.map(renderRow)}
      {bays.length > 0 && <SectionLabel style={styles.label}>{getBaysLabel(stop, t)}</SectionLabel>}
      {Boolean(stationId) && (
        <ListRow
          leading={<SignTile icon="list" />}
          title={t('stop.siblings.allBays')}
          subtitle={t('stop.siblings.allBaysDetail')}
          onPress={() => onPressStop(stationId)}
        />
      )}
      {bays.map(renderRow)}
    </>
  );
});

const useStyles = createStyles((theme) => ({
  label: { paddingHorizontal: spacing.lg, paddingTop: spacing.xl, paddingBottom: spacing.xs },
  sign: {
    minWidth: 44,
    maxWidth: '30%',
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: theme.tones.blue.tint,
  },
}));
