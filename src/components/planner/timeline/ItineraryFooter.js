import { View } from 'react-native';

import { spacing } from '../../../config/theme';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { createStyles } from '../../../hooks/useTheme';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';

function ReminderButton({ reminder, onPress }) {
  const { t, formatClock } = useTextFormat();
  const styles = useStyles();
  const props = {
    icon: 'bell',
    variant: 'tinted',
    tone: reminder ? 'green' : 'blue',
    label: reminder
      ? t('planner.reminder.active', { time: formatClock(reminder.notifyAtMs) })
      : t('planner.reminder.set'),
    accessibilityHint: reminder ? t('planner.reminder.cancelHint') : undefined,
    onPress,
  };
  return useIsLargeText() ? (
    <IconButton {...props} isFilled={Boolean(reminder)} />
  ) : (
    <Button {...props} style={styles.button} />
  );
}

/** Remind me and Go, or Plan again once the journey `hasEnded`. `isActive` means that it is already under Go. */
export function ItineraryFooter({ reminder, canRemind, isActive, hasEnded, onToggleReminder, onGo, onPlanAgain }) {
  const { t } = useTextFormat();
  const styles = useStyles();
  const mainAction = hasEnded
    ? { icon: 'refresh', label: t('planner.itinerary.planAgain'), onPress: onPlanAgain }
    : { icon: 'navigate', label: t(isActive ? 'planner.itinerary.resume' : 'planner.itinerary.go'), onPress: onGo };
  return (
    <View style={styles.footer}>
      {canRemind && <ReminderButton reminder={reminder} onPress={onToggleReminder} />}
      <Button {...mainAction} style={[styles.button, styles.main]} />
    </View>
  );
}

/** The only action left on a broken journey that has a reminder. */
export function BrokenItineraryFooter({ onCancelReminder }) {
  const { t } = useTextFormat();
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <Button
        icon="bell"
        variant="tinted"
        label={t('planner.reminder.cancel')}
        onPress={onCancelReminder}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: theme.colours.hairline,
  },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.md },
  main: { flexGrow: 4 },
}));
