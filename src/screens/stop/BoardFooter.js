import { formatJourneyEnd } from '@waslet/core/api/journeyEnd.js';
import { StyleSheet, View } from 'react-native';
import { DataAge } from '../../components/stop/DataAge';
import { StopActions } from '../../components/stop/StopActions';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { spacing } from '../../config/theme';
import { useTextFormat } from '../../hooks/useTextFormat';
import { useOpenScreen } from '../../navigation/useOpenScreen';

/** Below the rows: later departures, the age of the data, and what the rider can do from this stop. */
export function BoardFooter({ board, onOpenTimetable }) {
  const { t } = useTextFormat();
  const openScreen = useOpenScreen();
  const { stop, departures, now: answeredAt } = board.answer;
  const journeyEnd = formatJourneyEnd({ stopId: stop.id });

  return (
    <View style={styles.footer}>
      <View style={styles.status}>
        {board.hasLater && (
          <Button
            variant="plain"
            isCompact
            icon="chevronDown"
            label={t('stop.board.later')}
            onPress={board.showLater}
          />
        )}
        {departures.some(({ isUntracked }) => isUntracked) && (
          <Text variant="caption" tone="secondary" isCentred>
            {t('stop.board.untrackedHint')}
          </Text>
        )}
        <DataAge answeredAt={answeredAt} isFromTimetable={board.isFromTimetable} isOffline={board.isOffline} />
      </View>
      <StopActions
        isPremium={stop.premiumZone}
        isOffline={board.isOffline}
        onPlanFrom={() => openScreen('Planner', { from: journeyEnd, fromName: stop.name })}
        onPlanTo={() => openScreen('Planner', { to: journeyEnd, toName: stop.name })}
        onOpenTimetable={() => onOpenTimetable()}
        onBookSeat={() => openScreen('OnDemand', { pickupStopId: stop.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  status: { gap: spacing.xs },
});
