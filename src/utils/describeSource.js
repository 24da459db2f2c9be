// A source is a travel card or a payment method of the wallet.
import { isTravelCard } from '@waslet/core/cards/wallet.js';
import { formatMoney } from './formatMoney';

/** `{ brand, last4 }`, as in a booking's `paymentLabel`. The brand of a travel card is its type. */
export function getPaymentLabel(source) {
  return isTravelCard(source)
    ? { brand: source.type, last4: source.cardNumberLast4 }
    : { brand: source.brand, last4: source.last4 };
}

export function getBrandName(brand, t) {
  return t([`cards.brands.${brand}`, 'cards.brands.other']);
}

/** "Visa •••• 4242" */
export function formatPaymentLabel({ brand, last4 }, t) {
  return `${getBrandName(brand, t)} ••••\u00a0${last4}`;
}

/** "04/29" */
export function formatExpiry({ expMonth, expYear }) {
  return `${String(expMonth).padStart(2, '0')}/${String(expYear).slice(-2)}`;
}

function describeSourceState(source, t) {
  if (!isTravelCard(source)) {
    return t(source.isExpired ? 'cards.expiredOn' : 'cards.expiresOn', { expiry: formatExpiry(source) });
  }
  if (source.balanceCents === null) return t('cards.balanceUnavailable');
  return t('cards.balanceOf', { amount: formatMoney(source.balanceCents) });
}

/** `name` and `detail` (the balance or the expiry) are for display; `spokenLabel` is for screen readers. */
export function describeSource(source, t) {
  const label = getPaymentLabel(source);
  const detail = describeSourceState(source, t);
  const spokenParts = [
    t('cards.spokenName', { name: getBrandName(label.brand, t), last4: label.last4 }),
    detail,
    source.isDefault && t('cards.default'),
  ];
  return { name: formatPaymentLabel(label, t), detail, spokenLabel: spokenParts.filter(Boolean).join(', ') };
}
