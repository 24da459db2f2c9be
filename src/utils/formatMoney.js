/** "€3.00" or "−€1.50". English and Maltese write euros alike. */
export function formatMoney(cents) {
  return `${cents < 0 ? '−' : ''}€${(Math.abs(cents) / 100).toFixed(2)}`;
}
