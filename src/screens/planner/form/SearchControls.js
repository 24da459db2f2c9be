import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { DateTimeField } from '../../../components/ui/DateTimeField';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { spacing } from '../../../config/theme';
import { useClock } from '../../../hooks/useNowMs';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { PreferencesChip } from '../PreferencesChip';
import { TIME_MODES } from './plannerLink';
import { QuickEnds } from './QuickEnds';

/** The part of the planner's card beneath its ends. `form` is the result of `usePlannerForm`. */
export function SearchControls({ form }) {
  const { t } = useTextFormat();
  const clock = useClock();
  const { values, errors } = form;
  const emptyEnd = ['to', 'from'].find((end) => !values[end]);
  const isAwaitingPosition = form.isSubmitPending && form.isLocating;

  return (
    <ScrollView alwaysBounceVertical={false} style={styles.scroll} contentContainerStyle={styles.content}>
      {emptyEnd && (
        <QuickEnds
          excludedName={(values.from ?? values.to)?.name}
          onSelect={(value) => form.changeValues({ [emptyEnd]: value })}
        />
      )}
      <SegmentedControl
        label={t('planner.time.label')}
        options={TIME_MODES.map((mode) => ({ value: mode, label: t(`planner.time.${mode}`) }))}
        value={values.timeMode}
        onChange={form.changeTimeMode}
      />
      {values.timeMode !== 'now' && (
        <DateTimeField
          label={t(`planner.time.${values.timeMode}`)}
          valueMs={values.timeMs}
          minimumMs={clock.getTimeMs()}
          error={errors.timeMs && t(errors.timeMs.message)}
          onChange={(timeMs) => form.changeValues({ timeMs })}
        />
      )}
      <View style={styles.actions}>
        <PreferencesChip />
        <Button
          icon="search"
          label={t(isAwaitingPosition ? 'planner.ends.locating' : 'planner.search')}
          isBusy={isAwaitingPosition}
          isCompact
          onPress={form.submitSearch}
          style={styles.search}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  search: { flexGrow: 1, maxWidth: '100%' },
});
