import { LINK_CARD_SCHEMA } from '@waslet/core/cards/schemas.js';
import * as z from 'zod/mini';

export const EMPTY_LINK_FORM = { cardNumber: '', birthDate: { day: '', month: '', year: '' } };

function buildLinkRequest({ cardNumber, birthDate: { day, month, year } }) {
  return { cardNumber, birthDate: `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` };
}

/** Turns the typed values into the request, and validates that by the server's rules. */
export const LINK_FORM_SCHEMA = z.pipe(z.transform(buildLinkRequest), LINK_CARD_SCHEMA);
