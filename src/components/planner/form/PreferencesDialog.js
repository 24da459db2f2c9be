import { getWalkSeconds, WALKING_PACES } from '@waslet/core/planner/rules.js';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../config/theme';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { Dialog } from '../../ui/Dialog';
import { Divider } from '../../ui/Divider';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { Toggle } from '../../ui/Toggle';

// The distance that `planner.preferences.paceHint` names.
const EXAMPLE_WALK_METRES = 500;

/** `onChange` receives the changed fields of `preferences`. */
export function PreferencesDialog({ isVisible, preferences, onChange, onClose }) {
  const { t } = useTextFormat();
  const exampleMinutes = Math.round(getWalkSeconds(EXAMPLE_WALK_METRES, preferences.pace) / 60);
  return (
    <Dialog
      isVisible={isVisible}
      title={t('planner.preferences.title')}
      closeLabel={t('planner.done')}
      onClose={onClose}
    >
      <View style={styles.group}>
        <Text variant="rowTitle">{t('planner.preferences.pace')}</Text>
        <SegmentedControl
          label={t('planner.preferences.pace')}
          options={WALKING_PACES.map((pace) => ({ value: pace, label: t(`planner.preferences.paces.${pace}`) }))}
          value={preferences.pace}
          onChange={(pace) => onChange({ pace })}
        />
        <Text variant="detail" tone="secondary">
          {t('planner.preferences.paceHint', { minutes: exampleMinutes })}
        </Text>
      </View>
      <Divider />
      <View>
        <View style={styles.row}>
          <Text variant="rowTitle" style={styles.label}>
            {t('stop.stepFree')}
          </Text>
          <Toggle
            label={t('stop.stepFree')}
            value={preferences.stepFree}
            onValueChange={(stepFree) => onChange({ stepFree })}
          />
        </View>
        <Text variant="detail" tone="secondary">
          {t('planner.preferences.stepFreeHint')}
        </Text>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
