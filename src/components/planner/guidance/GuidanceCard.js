import { ScrollView, StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../../config/theme';
import { useCanPinHeader } from '../../../hooks/useCanPinHeader';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { Note } from '../../stop/DepartureDetails';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { IconButton } from '../../ui/IconButton';

const SOURCE_ICONS = { rider: 'locate', lastKnown: 'locate', vehicle: 'bus', clock: 'clock' };

/** Go's card: `children` over the source of the guidance and the actions of its stage. */
export function GuidanceCard({ guidance, isOffline, children, onConfirmStage, onShowSteps, onEnd, onDone }) {
  const { t } = useTextFormat();
  const { stage, source } = guidance;
  const canPinNotes = useCanPinHeader();
  const notes = stage !== 'arrived' && (
    <View style={styles.notes}>
      <Note icon={SOURCE_ICONS[source]} label={t(`planner.go.source.${source}`)} />
      {isOffline && <Note icon="offline" tone="amber" label={t('planner.go.offline')} />}
    </View>
  );
  return (
    <Card isFloating isPadded={false} style={styles.card}>
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, !canPinNotes && styles.overflowingContent]}
      >
        {children}
        {!canPinNotes && notes}
      </ScrollView>
      {!canPinNotes && <Divider />}
      <View style={styles.footer}>
        {stage === 'arrived' ? (
          <Button label={t('planner.done')} onPress={onDone} />
        ) : (
          <>
            {canPinNotes && notes}
            <View style={styles.actions}>
              <Button label={t('planner.go.end')} tone="red" variant="tinted" isCompact onPress={onEnd} />
              <IconButton icon="list" tone="ink" variant="tinted" label={t('planner.go.steps')} onPress={onShowSteps} />
              <Button
                label={t(`planner.go.confirm.${stage}`)}
                variant="tinted"
                isCompact
                onPress={onConfirmStage}
                style={styles.confirm}
              />
            </View>
          </>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, borderRadius: radii.sheet },
  content: { gap: spacing.md, padding: spacing.lg, paddingBottom: 0 },
  overflowingContent: { paddingBottom: spacing.md },
  footer: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
  notes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  confirm: { flexGrow: 1, maxWidth: '100%' },
});
