import { createI18n } from '../locales/i18n';
import { describeDeletionSummary, describeRefund } from './describeBooking';

const { t } = createI18n('en');

test.each([
  [null, 'Nothing was charged.'],
  [{ status: 'refunded', amountCents: 0 }, 'Nothing was charged.'],
  [{ status: 'pending', amountCents: null }, 'Anything charged is on its way back to Bank card ••••\u00a01234.'],
  [{ status: 'refunded', amountCents: 1805 }, '€18.05 was refunded to Bank card ••••\u00a01234.'],
])('the refund %j reads "%s"', (refund, expectedText) => {
  expect(describeRefund({ refund, paymentLabel: { brand: 'unionpay', last4: '1234' } }, t)).toBe(expectedText);
});

test('a deletion summary names both refunded and forfeited bookings', () => {
  expect(describeDeletionSummary({ refundedCount: 2, refundCents: 2100, forfeitedCount: 1 }, t)).toBe(
    '2 bookings are cancelled, and €21.00 is refunded. 1 ticket is too close to travel to refund, and is lost.',
  );
});

test('a deletion summary without bookings says so', () => {
  expect(describeDeletionSummary({ refundedCount: 0, refundCents: 0, forfeitedCount: 0 }, t)).toBe(
    'You have no upcoming bookings.',
  );
});
