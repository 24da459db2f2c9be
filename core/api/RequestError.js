/** A refusal of a request. `code` is stable, and the app shows its own translation of it. */
export class RequestError extends Error {
  constructor(status, code, message) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

export const INTERNAL_ERROR = { status: 500, code: 'internal', message: 'The request failed on the server.' };

export function createInvalidRequestError(message) {
  return new RequestError(400, 'invalid_request', message);
}

/** `subject` is 'stop', 'route', 'run', 'alert' or 'journey'. */
export function createNotFoundError(subject, id) {
  return new RequestError(404, `${subject}_not_found`, `There is no ${subject} with id ${JSON.stringify(id)}.`);
}

export function buildErrorResponse({ status, code, message }, nowMs) {
  return { status, body: { now: new Date(nowMs).toISOString(), error: { code, message } } };
}
