import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../config/theme';
import { useTextFormat } from '../../hooks/useTextFormat';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

/** A due reminder, floating over the top of any screen. */
export function ReminderBanner({ reminder, onOpen, onDismiss }) {
  const { t } = useTextFormat();
  const top = useSafeAreaInsets().top + spacing.sm;
  useVoiceOverAnnouncement(reminder.title);
  return (
    <View style={[styles.layer, { top }]}>
      <Card isFloating isPadded={false} role="alert" aria-live="assertive" collapsable={false} style={styles.card}>
        <ListRow
          icon={reminder.isBroken ? 'alert' : 'bell'}
          tone={reminder.isBroken ? 'red' : undefined}
          title={reminder.title}
          subtitle={reminder.body}
          trailing={null}
          onPress={onOpen}
          style={styles.row}
        />
        <IconButton icon="close" label={t('common.close')} onPress={onDismiss} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: spacing.sm, right: spacing.sm, alignItems: 'center', pointerEvents: 'box-none' },
  card: { width: '100%', maxWidth: 440, flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  row: { flex: 1, paddingVertical: spacing.lg, paddingRight: 0 },
});
