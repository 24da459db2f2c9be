import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { radii, spacing, typography } from '../../config/theme';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Text } from './Text';

/** A labelled text input with its hint or error beneath. Other props, `ref` included, go to the TextInput. */
export function Field({
  label,
  isLabelHidden = false,
  icon,
  hint,
  error,
  isInvalid = Boolean(error),
  trailing,
  onFocus,
  onBlur,
  style,
  ...props
}) {
  const theme = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <Text variant="detailStrong">{label}</Text>}
      <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
        {icon && <Icon name={icon} size={20} tone="secondary" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={theme.colours.secondary}
          // The default blurs the input, which would close the keyboard on the way to the next field.
          submitBehavior={props.enterKeyHint === 'next' ? 'submit' : undefined}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={styles.input}
          {...props}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {!error && Boolean(hint) && (
        <Text variant="detail" tone="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: theme.colours.outline,
    backgroundColor: theme.colours.surface,
  },
  focused: { borderColor: theme.tones.blue.text, boxShadow: `0 0 0 1px ${theme.tones.blue.text}` },
  invalid: { borderColor: theme.tones.red.text, boxShadow: `0 0 0 1px ${theme.tones.red.text}` },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingRight: spacing.md,
    color: theme.colours.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
