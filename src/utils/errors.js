// An app error is `{ code }`: a refusal code of the API, or one of RETRYABLE_CODES.
const RETRYABLE_CODES = ['offline', 'unavailable', 'unknown'];

export function isRetryableError(error) {
  return RETRYABLE_CODES.includes(error.code);
}

export function getErrorMessage(t, error) {
  return t([`errors.${error.code}`, 'errors.unknown']);
}
