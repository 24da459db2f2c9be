import { useRef, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { MapTopBar } from '../../../components/map/MapTopBar';
import { EndField } from '../../../components/planner/form/EndField';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { SheetTitle } from '../../../components/ui/SheetTitle';
import { spacing } from '../../../config/theme';
import { useIsLandscapePhone } from '../../../hooks/useIsLandscapePhone';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { useAndroidBack } from '../useAndroidBack';
import { EndSuggestions } from './EndSuggestions';
import { SearchControls } from './SearchControls';

/**
 * The planner's floating form. While an end is being edited, its suggestions fill the card down to the keyboard.
 * `form` is the result of `usePlannerForm`, and `names` is `{ from, to }`.
 */
export function PlannerCard({ form, names, onChooseOnMap, onClose }) {
  const { t } = useTextFormat();
  const { height: windowHeight } = useWindowDimensions();
  const isLandscapePhone = useIsLandscapePhone();
  const editedInputRef = useRef(null);
  const [editedEnd, setEditedEnd] = useState(null);
  const [query, setQuery] = useState('');

  function startEditing(end) {
    if (end !== editedEnd) setQuery('');
    setEditedEnd(end);
  }

  function stopEditing() {
    editedInputRef.current?.blur();
    setEditedEnd(null);
  }

  function handleSelect(value) {
    form.changeValues({ [editedEnd]: value });
    stopEditing();
  }

  function handleSwap() {
    form.swapEnds();
    stopEditing();
  }

  // On a phone's side, the keyboard leaves room for one field and its suggestions.
  const shownEnds = isLandscapePhone && editedEnd ? [editedEnd] : ['from', 'to'];
  const handleClose = editedEnd ? stopEditing : onClose;
  useAndroidBack(handleClose);

  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={[styles.fill, styles.layer]}>
        <MapTopBar>
          <Card isFloating isPadded={false} style={[styles.card, editedEnd && { height: windowHeight }]}>
            <View style={styles.row}>
              <SheetTitle style={styles.title}>{t('planner.title')}</SheetTitle>
              <IconButton icon="close" label={t(editedEnd ? 'common.cancel' : 'common.close')} onPress={handleClose} />
            </View>
            <View style={[styles.row, styles.ends]}>
              <View style={[styles.fill, styles.fields]}>
                {shownEnds.map((end) => (
                  <EndField
                    key={end}
                    ref={end === editedEnd ? editedInputRef : null}
                    end={end}
                    name={names[end]}
                    query={query}
                    hasRail={end !== shownEnds.at(-1)}
                    isEditing={end === editedEnd}
                    error={form.errors[end] && t(form.errors[end].message)}
                    onFocus={() => startEditing(end)}
                    onChangeQuery={setQuery}
                  />
                ))}
              </View>
              <IconButton icon="swap" tone="blue" label={t('planner.ends.swap')} onPress={handleSwap} />
            </View>
            {editedEnd ? (
              <EndSuggestions
                query={query}
                locationProblem={form.locationProblem}
                onSelect={handleSelect}
                onChooseOnMap={() => onChooseOnMap(editedEnd)}
              />
            ) : (
              <SearchControls form={form} />
            )}
          </Card>
        </MapTopBar>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none' },
  fill: { flex: 1 },
  title: { flex: 1, paddingVertical: spacing.sm },
  card: { flexShrink: 1, paddingTop: spacing.xs, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg, paddingRight: spacing.xs },
  ends: { gap: 2, paddingBottom: spacing.sm },
  fields: { gap: spacing.sm },
});
