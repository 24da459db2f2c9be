import { View } from 'react-native';
import { spacing } from '../../config/theme';
import { useDescribeDeparture } from '../../hooks/useDescribeDeparture';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTextFormat } from '../../hooks/useTextFormat';
import { createStyles } from '../../hooks/useTheme';
import { describeCrowding } from '../../utils/describeDeparture';
import { Countdown } from '../stop/Countdown';
import { Note } from '../stop/DepartureDetails';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Rail } from './Rail';

function listNotes({ stop, vehicles, isRiderStop, isPassed, stopsAway, call }, description, isFirst, t) {
  const notes = [
    isRiderStop && { label: t('route.yourStop'), tone: 'blue' },
    isRiderStop && isPassed && { label: t('route.passed') },
    isRiderStop && stopsAway > 0 && { label: t('stop.buses.stopsAway', { count: stopsAway }), tone: 'ink' },
    vehicles.length > 0 && {
      label: isFirst ? t('route.waiting') : t('route.approaching', { count: vehicles.length }),
      tone: 'ink',
    },
    isRiderStop && description?.isLive && { label: description.statusLabel, tone: description.tone },
    vehicles.length === 1 && describeCrowding(vehicles[0].occupancy, t),
    !isRiderStop && description && call.status === 'skipped' && { label: description.statusLabel, tone: 'red' },
  ].filter(Boolean);
  return notes.length === 0 && stop.locality ? [{ label: stop.locality }] : notes;
}

/** One stop on Route Detail's rail. `item` is a rail item; on a run, a stop that is still ahead shows its time. */
export function RailRow({ item, nextItem, route, isFirst, nowMs, onPress }) {
  const { stop, call, isPassed, isRiderStop } = item;
  const { t } = useTextFormat();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const describeDeparture = useDescribeDeparture();

  const description = call && !isPassed ? describeDeparture({ departure: call, nowMs }) : null;
  const notes = listNotes(item, description, isFirst, t);
  const spokenNotes = notes.map(({ label }) => label).filter((label) => label !== description?.statusLabel);
  const spokenParts = [stop.name, ...spokenNotes, description?.spoken, isPassed && !isRiderStop && t('route.passed')];

  return (
    <Touchable
      feedback="highlight"
      testID="rail-stop"
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => onPress(stop.id)}
      style={[styles.row, isRiderStop && styles.riderRow]}
    >
      <Rail route={route} item={item} nextItem={nextItem} isFirst={isFirst} />
      <View style={[styles.content, isLargeText ? styles.stacked : styles.inline]}>
        <View style={isLargeText ? styles.stackedTexts : styles.inlineTexts}>
          <Text variant={isRiderStop ? 'rowTitle' : 'bodyStrong'} tone={isPassed ? 'secondary' : 'ink'}>
            {stop.name}
          </Text>
          <View style={styles.notes}>
            {notes.map((note) => (
              <Note key={note.label} {...note} />
            ))}
          </View>
        </View>
        {description && isRiderStop && <Countdown description={description} />}
        {description && !isRiderStop && (
          <Text
            isTabular
            tone={description.isStruck ? 'secondary' : 'ink'}
            style={description.isStruck && styles.struck}
          >
            {description.clockTime}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((theme) => ({
  row: { minHeight: 50, flexDirection: 'row', gap: spacing.md, paddingLeft: 26, paddingRight: spacing.lg },
  // Fainter than the blue tint, on which amber and red notes would fall beneath 4.5:1.
  riderRow: { backgroundColor: `${theme.tones.blue.bright}0D`, boxShadow: `inset 4px 0 0 ${theme.tones.blue.bright}` },
  content: { flex: 1, paddingVertical: 6 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  inlineTexts: { flex: 1, minWidth: 96 },
  stacked: { alignItems: 'flex-start' },
  stackedTexts: { alignSelf: 'stretch' },
  notes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  struck: { textDecorationLine: 'line-through' },
}));
