// The token that the device half of the local PaymentService gives to its server half. It omits the full card number.
const TOKEN_PATTERN = /^local:([a-z]{1,20}):(\d{4}):(0?[1-9]|1[0-2]):(\d{4}):([\w-]{1,64})$/;

function getCardBrand(cardNumber) {
  if (/^4/.test(cardNumber)) return 'visa';
  if (/^(5[1-5]|2[2-7])/.test(cardNumber)) return 'mastercard';
  if (/^3[47]/.test(cardNumber)) return 'amex';
  return 'card';
}

/** `cardNumber` is digits only, `expYear` has four digits, and `nonce` is a UUID. */
export function createLocalToken({ cardNumber, expMonth, expYear, nonce }) {
  return ['local', getCardBrand(cardNumber), cardNumber.slice(-4), expMonth, expYear, nonce].join(':');
}

/** Returns `{ brand, last4, expMonth, expYear, nonce }`, or null for any other text. */
export function parseLocalToken(token) {
  const match = TOKEN_PATTERN.exec(token);
  if (!match) return null;
  const [, brand, last4, expMonth, expYear, nonce] = match;
  return { brand, last4, expMonth: Number(expMonth), expYear: Number(expYear), nonce };
}
