import { Platform, TextInput, View } from 'react-native';

import { fonts, radii, spacing, TOUCH_TARGET, typography } from '../../../config/theme';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { createStyles, useTheme } from '../../../hooks/useTheme';
import { FieldError } from '../../ui/FieldError';
import { DottedRail } from '../DottedRail';
import { EndDot } from '../EndDot';

const DOT_SIZE = 12;
const DOT_TOP = (TOUCH_TARGET - DOT_SIZE) / 2;

// Android scrolls an unfocused input to its cursor, which would hide the start of a long name.
const UNFOCUSED_SELECTION = Platform.select({ android: { start: 0, end: 0 } });

/** The input of the 'from' or 'to' end. It shows `name`, or the typed `query` while `isEditing`. */
export function EndField({ ref, end, name, query, hasRail, isEditing, error, onFocus, onChangeQuery }) {
  const { t } = useTextFormat();
  const theme = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.marker}>
        <EndDot end={end} size={DOT_SIZE} />
        {hasRail && <DottedRail width={3} style={styles.rail} />}
      </View>
      <View style={styles.field}>
        <TextInput
          ref={ref}
          aria-label={t(`planner.ends.${end}`)}
          value={isEditing ? query : (name ?? '')}
          placeholder={name ?? t(`planner.ends.prompt.${end}`)}
          placeholderTextColor={theme.colours.secondary}
          selection={isEditing ? undefined : UNFOCUSED_SELECTION}
          disableFullscreenUI
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="search"
          onFocus={onFocus}
          onChangeText={onChangeQuery}
          style={[styles.input, Boolean(error) && styles.invalid, isEditing && styles.editing]}
        />
        <FieldError message={isEditing ? null : error} />
      </View>
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  marker: { width: DOT_SIZE, alignItems: 'center', paddingTop: DOT_TOP },
  rail: { position: 'absolute', top: DOT_TOP + DOT_SIZE + 6, bottom: -(spacing.sm + DOT_TOP - 6) },
  field: { flex: 1, gap: spacing.xs },
  input: {
    ...typography.input,
    fontFamily: fonts.medium,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    paddingVertical: 0,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: theme.colours.hairline,
    backgroundColor: theme.tones.neutral.tint,
    color: theme.colours.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  invalid: { borderColor: theme.tones.red.text },
  editing: { borderColor: theme.tones.blue.text, backgroundColor: theme.colours.surface },
}));
