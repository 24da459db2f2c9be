import { isRide } from '@waslet/core/guidance/track.js';
import { View } from 'react-native';

import { radii, spacing } from '../../../config/theme';
import { createStyles } from '../../../hooks/useTheme';
import { getLegMinutes } from '../../../utils/journey/describeJourney';
import { Icon } from '../../ui/Icon';
import { RouteBadge } from '../../ui/RouteBadge';
import { Text } from '../../ui/Text';

function WalkDisc({ leg }) {
  return (
    <View style={useStyles().walk}>
      <Icon name="walk" size={16} tone="secondary" />
      <Text variant="caption" tone="secondary" isTabular>
        {getLegMinutes(leg)}
      </Text>
    </View>
  );
}

/** The legs of a journey as walk discs with their minutes, and route badges. */
export function LegChain({ legs }) {
  const styles = useStyles();
  return (
    <View style={styles.chain}>
      {legs.map((leg, index) => (
        <View key={index} style={styles.link}>
          {isRide(leg) ? <RouteBadge route={leg.route} style={styles.badge} /> : <WalkDisc leg={leg} />}
          {index < legs.length - 1 && <Icon name="chevronRight" size={14} tone="outline" />}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  chain: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: spacing.xs },
  link: { flexDirection: 'row', alignItems: 'center' },
  badge: { minWidth: 36, minHeight: 26 },
  walk: {
    minHeight: 26,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: 7,
    borderRadius: radii.full,
    backgroundColor: theme.tones.neutral.tint,
  },
}));
