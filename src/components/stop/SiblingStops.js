import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { describeService } from '../../utils/describeDeparture';
import { describeStop } from '../../utils/describeStop';
import { ListRow } from '../ui/ListRow';
import { RouteBadge } from '../ui/RouteBadge';
import { SectionLabel } from '../ui/Section';

const SECTIONS = [
  { relation: 'opposite', labelKey: 'stop.siblings.opposite', icon: 'swap' },
  { relation: 'bay', labelKey: 'stop.siblings.bays', icon: 'pin' },
];

function SiblingRow({ sibling, icon, routes, onPress }) {
  const { t } = useTranslation();
  const distance = t('stop.siblings.distance', { metres: Math.round(sibling.distanceMetres) });
  const subtitle = [describeStop({ ...sibling, locality: null }, t), distance].filter(Boolean).join(' · ');
  const siblingRoutes = routes.filter(({ id }) => sibling.routeIds.includes(id));
  const spokenRoutes = siblingRoutes.map((route) => describeService(route, null, t));
  return (
    <ListRow
      icon={icon}
      title={sibling.name}
      subtitle={subtitle}
      testID="sibling-stop"
      aria-label={[sibling.name, subtitle, ...spokenRoutes].join(', ')}
      onPress={() => onPress(sibling.id)}
    >
      <View style={styles.badges}>
        {siblingRoutes.map((route) => (
          <RouteBadge key={route.id} route={route} size="small" />
        ))}
      </View>
    </ListRow>
  );
}

/** The stop across the road and a terminus's other bays, each with its badges from `routes`. */
export function SiblingStops({ siblings, routes, onPressStop }) {
  const { t } = useTranslation();
  return SECTIONS.map(({ relation, labelKey, icon }) => {
    const stops = siblings.filter((sibling) => sibling.relation === relation);
    if (stops.length === 0) return null;
    return (
      <View key={relation}>
        <SectionLabel style={styles.label}>{t(labelKey)}</SectionLabel>
        {stops.map((sibling) => (
          <SiblingRow key={sibling.id} sibling={sibling} icon={icon} routes={routes} onPress={onPressStop} />
        ))}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.lg, paddingTop: spacing.xl, paddingBottom: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: spacing.xs },
});
