/** The local PaymentService accepts any card when it is added, and declines one that ends in 0002 when it is charged. */
export const TEST_BANK_CARDS = [
  { cardNumber: '4242424242424242', outcome: 'ok' },
  { cardNumber: '5555555555554444', outcome: 'ok' },
  { cardNumber: '4000000000000002', outcome: 'declined' },
];
