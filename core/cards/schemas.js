// The rules of the card-linking form and of its request. Each message is an error code that the app translates.
import * as z from 'zod/mini';

// Whitespace, the hyphen-minus, and the dashes that phone keyboards substitute for it.
const SEPARATORS = /[\s\u2010-\u2015-]/g;

export const TRAVEL_CARD_TYPES = ['personalised', 'flex'];

export const LINK_CARD_SCHEMA = z.object({
  cardNumber: z.string('card_number_invalid').check(
    z.overwrite((text) => text.replace(SEPARATORS, '')),
    z.regex(/^\d{10}$/, 'card_number_invalid'),
  ),
  birthDate: z.iso.date('birth_date_invalid'),
});
