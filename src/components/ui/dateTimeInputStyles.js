import { radii, spacing } from '../../config/theme';
import { createStyles } from '../../hooks/useTheme';

export const useDateTimeInputStyles = createStyles((theme) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  box: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: theme.colours.outline,
    backgroundColor: theme.colours.surface,
  },
  invalid: { borderColor: theme.tones.red.text, boxShadow: `0 0 0 1px ${theme.tones.red.text}` },
}));
