// `format` is the value of useTextFormat().
import { getCancelDeadlineMs } from '@waslet/core/bookings/rules.js';
import { formatPaymentLabel } from './describeSource';
import { formatMoney } from './formatMoney';

const ICONS_BY_KIND = { on_demand: 'seat', airport: 'plane', cruise: 'ferry' };

/** The `name` and `icon` of the service that `trip` books. */
export function describeService({ service, terminal }, t) {
  const kind = terminal ?? service;
  return { name: t(`bookings.kinds.${kind}`), icon: ICONS_BY_KIND[kind] };
}

/** Appends "(Malta time)" to `timeText` on a phone in another zone. */
export function appendZoneNote(timeText, { zoneNote }) {
  return zoneNote ? `${timeText} (${zoneNote})` : timeText;
}

/** "Sat 9 Jan, 09:45" */
export function formatCancelDeadline(trip, format) {
  const deadlineMs = getCancelDeadlineMs(trip);
  return appendZoneNote(
    `${format.formatWithPattern(deadlineMs, 'EEE d MMM')}, ${format.formatClock(deadlineMs)}`,
    format,
  );
}

/** "3F2A 91BC": the start of the id in the QR, short enough to read out to a driver or to customer care. */
export function formatBookingReference({ id }) {
  return `${id.slice(0, 4)} ${id.slice(4, 8)}`.toUpperCase();
}

/** What became of the money of a cancelled or failed booking. */
export function describeRefund({ refund, paymentLabel }, t) {
  if (refund === null || refund.amountCents === 0) return t('bookings.refund.none');
  const source = formatPaymentLabel(paymentLabel, t);
  if (refund.status === 'pending') return t('bookings.refund.pending', { source });
  return t('bookings.refund.refunded', { source, amount: formatMoney(refund.amountCents) });
}

/** What deleting the account does to its future bookings, from the server's deletion summary. */
export function describeDeletionSummary({ refundedCount, refundCents, forfeitedCount }, t) {
  const sentences = [
    refundedCount > 0 && t('bookings.deletion.refunded', { count: refundedCount, amount: formatMoney(refundCents) }),
    forfeitedCount > 0 && t('bookings.deletion.forfeited', { count: forfeitedCount }),
  ];
  return sentences.filter(Boolean).join(' ') || t('bookings.deletion.none');
}
