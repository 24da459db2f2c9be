// The rules of the account forms. Each message is an error code that the app translates.
import * as z from 'zod/mini';

// firestore.rules enforces the same limit.
const MAX_DISPLAY_NAME_LENGTH = 80;
const MIN_PASSWORD_LENGTH = 8;

const displayName = z
  .string()
  .check(z.trim(), z.minLength(1, 'name_required'), z.maxLength(MAX_DISPLAY_NAME_LENGTH, 'name_too_long'));
const email = z.string().check(z.trim(), z.regex(z.regexes.unicodeEmail, 'email_invalid'));
const currentPassword = z.string().check(z.minLength(1, 'password_required'));
const newPassword = z.string().check(z.minLength(MIN_PASSWORD_LENGTH, 'password_too_short'));

export const SIGN_IN_SCHEMA = z.object({ email, password: currentPassword });
export const SIGN_UP_SCHEMA = z.object({ displayName, email, password: newPassword });
export const PASSWORD_RESET_SCHEMA = z.object({ email });
export const DISPLAY_NAME_SCHEMA = z.object({ displayName });
export const REAUTHENTICATION_SCHEMA = z.object({ password: currentPassword });
