import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';

/**
 * A react-hook-form form validated by `schema`. When `onSubmit` rejects with `{ code }`, the error shows under the
 * field that `fieldsByErrorCode` names, or else in `formError`. The typed values stay.
 */
export function useSchemaForm({ schema, defaultValues, fieldsByErrorCode = {}, onSubmit }) {
  const form = useForm({ resolver: standardSchemaResolver(schema), defaultValues });
  const { errors, isSubmitting } = form.formState;

  const submitValues = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch ({ code = 'unknown' }) {
      form.setError(fieldsByErrorCode[code] ?? 'root', { message: code });
    }
  });

  return {
    ...form,
    isSubmitting,
    formError: errors.root && { code: errors.root.message },
    submit: () => (isSubmitting ? undefined : submitValues()),
  };
}
