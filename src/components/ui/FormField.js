import { useController } from 'react-hook-form';
import { useTextFormat } from '../../hooks/useTextFormat';
import { getErrorMessage } from '../../utils/errors';
import { Field } from './Field';

/** A Field bound to `name` in a react-hook-form `control` whose error messages are error codes. */
export function FormField({ control, name, ...props }) {
  const { t } = useTextFormat();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const error = fieldState.error && getErrorMessage(t, { code: fieldState.error.message });
  return <Field ref={ref} value={value} onChangeText={onChange} onBlur={onBlur} error={error} {...props} />;
}
