const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
// The evening and the morning journey of a commuter, in minutes from midnight UTC.
const JOURNEY_MINUTES = [16 * 60, 6 * 60 + 30];

const TOP_UP = { amountCents: 1000, description: { en: 'Top-up', mt: 'Żieda ta’ kreditu' } };
const FARES = [
  { amountCents: -150, description: { en: 'Bus fare, route 13', mt: 'Nol tal-linja, rotta 13' } },
  { amountCents: -150, description: { en: 'Bus fare, route 14', mt: 'Nol tal-linja, rotta 14' } },
  { amountCents: -200, description: { en: 'Harbour ferry', mt: 'Lanċa tal-port' } },
  { amountCents: -150, description: { en: 'Bus fare, route 41', mt: 'Nol tal-linja, rotta 41' } },
  { amountCents: -300, description: { en: 'Express fare', mt: 'Nol express' } },
];

/** Invents transactions, oldest first, up to the day before `nowMs`. They lead to `balanceCents` without an overdraft. */
export function generateHistory({ balanceCents, transactionCount, nowMs }) {
  const todayMs = Math.floor(nowMs / DAY_MS) * DAY_MS;
  const transactions = [];
  let closingBalanceCents = balanceCents;
  for (let index = 0; index < transactionCount; index++) {
    const isTopUp = index % 4 === 3 && closingBalanceCents >= TOP_UP.amountCents;
    const entry = isTopUp ? TOP_UP : FARES[index % FARES.length];
    const dayMs = todayMs - (Math.floor(index / JOURNEY_MINUTES.length) + 1) * DAY_MS;
    const jitterMinutes = (index * 17) % 45;
    const minuteOfDay = JOURNEY_MINUTES[index % JOURNEY_MINUTES.length] + jitterMinutes;
    const occurredAt = new Date(dayMs + minuteOfDay * MINUTE_MS).toISOString();
    transactions.unshift({ ...entry, id: `history-${index}`, occurredAt });
    closingBalanceCents -= entry.amountCents;
  }
  return transactions;
}
