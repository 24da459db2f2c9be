import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTextFormat } from '../../hooks/useTextFormat';
import { getErrorMessage } from '../../utils/errors';
import { Field } from '../ui/Field';
import { FieldError } from '../ui/FieldError';
import { Text } from '../ui/Text';

const DIGIT_COUNTS = { day: 2, month: 2, year: 4 };

/**
 * Three numeric inputs bound to `name` in a react-hook-form `control`. The value is `{ day, month, year }` as typed
 * text, never a Date, so no time zone can shift it. The focus advances when a part is complete.
 */
export function BirthDateField({ control, name, onSubmitEditing }) {
  const { t } = useTextFormat();
  const isLargeText = useIsLargeText();
  const monthInputRef = useRef(null);
  const yearInputRef = useRef(null);
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;

  function changePart(part, text, nextInput) {
    const digits = text.replace(/\D/g, '');
    onChange({ ...value, [part]: digits });
    if (digits.length === DIGIT_COUNTS[part]) nextInput?.focus();
  }

  const getPartProps = (part) => ({
    label: t(`cards.link.${part}`),
    isLabelHidden: !isLargeText,
    isInvalid: fieldState.invalid,
    placeholder: t(`cards.link.${part}Placeholder`),
    value: value[part],
    maxLength: DIGIT_COUNTS[part],
    inputMode: 'numeric',
    autoComplete: 'off',
    style: !isLargeText && (part === 'year' ? styles.widePart : styles.part),
  });

  return (
    <View role="group" aria-label={t('cards.link.birthDate')} style={styles.field}>
      <Text variant="detailStrong">{t('cards.link.birthDate')}</Text>
      <View style={[styles.parts, !isLargeText && styles.row]}>
        <Field
          {...getPartProps('day')}
          ref={ref}
          onChangeText={(text) => changePart('day', text, monthInputRef.current)}
        />
        <Field
          {...getPartProps('month')}
          ref={monthInputRef}
          onChangeText={(text) => changePart('month', text, yearInputRef.current)}
        />
        <Field
          {...getPartProps('year')}
          ref={yearInputRef}
          enterKeyHint="done"
          onChangeText={(text) => changePart('year', text)}
          onSubmitEditing={onSubmitEditing}
        />
      </View>
      <FieldError message={fieldState.error && getErrorMessage(t, { code: fieldState.error.message })} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  parts: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  part: { flex: 2 },
  widePart: { flex: 3 },
});
