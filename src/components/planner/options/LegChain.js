import { isRide } from '@waslet/core/guidance/track.js';
import { View } from 'react-native';

import { radii, spacing } from '../../../config/theme';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { createStyles } from '../../../hooks/useTheme';
import { describeAlert } from '../../../utils/describeAlert';
import { getLegMinutes } from '../../../utils/journey/describeJourney';
import { InlineIcon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { RouteBadge } from '../../ui/RouteBadge';
import { Text } from '../../ui/Text';

const LINK_HEIGHT = 26;
// A longer chain omits the walks at its changes, so that it fits one line.
const MAX_FULL_CHAIN_LENGTH = 5;
// A chain with more rides omits the walks at its ends too.
const MAX_RIDE_COUNT_WITH_WALKS = 4;

function listShownLegs(legs) {
  if (legs.length <= MAX_FULL_CHAIN_LENGTH) return legs;
  const rides = legs.filter(isRide);
  if (rides.length > MAX_RIDE_COUNT_WITH_WALKS) return rides;
  return legs.filter((leg, index) => isRide(leg) || index === 0 || index === legs.length - 1);
}

/** A walk of about a minute or less has no number, which keeps the chain short. */
function WalkDisc({ minutes }) {
  const styles = useStyles();
  return (
    <View style={styles.walk}>
      <InlineIcon name="walk" size={16} tone="secondary" />
      {minutes > 1 && (
        <Text variant="caption" tone="secondary" isTabular style={styles.minutes}>
          {minutes}
        </Text>
      )}
    </View>
  );
}

function RideBadge({ leg, alerts }) {
  const { t } = useTextFormat();
  const styles = useStyles();
  const alert = alerts.find(({ id }) => leg.alertIds.includes(id));
  const sign = alert && describeAlert(alert, t);
  return (
    <View style={styles.link}>
      <RouteBadge route={leg.route} style={styles.badge} />
      {sign && (
        <View style={styles.sign}>
          <IconTile icon={sign.icon} tone={sign.tone} size={LINK_HEIGHT} />
        </View>
      )}
    </View>
  );
}

/** The legs of a journey as walk discs and route badges. A ride shows the sign of its first alert among `alerts`. */
export function LegChain({ legs, alerts = [] }) {
  const styles = useStyles();
  const shownLegs = listShownLegs(legs);
  return (
    <View style={styles.chain}>
      {shownLegs.map((leg, index) => (
        <View key={index} style={styles.link}>
          {isRide(leg) ? <RideBadge leg={leg} alerts={alerts} /> : <WalkDisc minutes={getLegMinutes(leg, legs)} />}
          {index < shownLegs.length - 1 && <InlineIcon name="chevronRight" size={14} tone="outline" />}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  chain: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: spacing.xs },
  link: { flexDirection: 'row', alignItems: 'center' },
  badge: { minWidth: 36, minHeight: LINK_HEIGHT },
  sign: { marginLeft: 2 },
  walk: {
    minHeight: LINK_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.full,
    backgroundColor: theme.tones.neutral.tint,
  },
  minutes: { paddingRight: 2 },
}));
