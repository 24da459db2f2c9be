// A fare is `{ priceCents, fareItems: [{ kind, quantity, unitCents, totalCents }] }`.
const EXTRA_BAG_CENTS = 200;

function buildFare(items) {
  const fareItems = items
    .filter(({ quantity }) => quantity > 0)
    .map((item) => ({ ...item, totalCents: item.quantity * item.unitCents }));
  return { priceCents: fareItems.reduce((sum, { totalCents }) => sum + totalCents, 0), fareItems };
}

export function calculateOnDemandFare({ seatPriceCents, seats }) {
  return buildFare([{ kind: 'seat', quantity: seats, unitCents: seatPriceCents }]);
}

/** The base fare includes one bag for each passenger. */
export function calculateShuttleFare({ baseCents, seats, luggage }) {
  return buildFare([
    { kind: 'passenger', quantity: seats, unitCents: baseCents },
    { kind: 'extra_bag', quantity: Math.max(0, luggage - seats), unitCents: EXTRA_BAG_CENTS },
  ]);
}

/** The fare of one passenger between `terminal` and the hotels of `zone`, or null. */
export function findBaseCents(fares, terminal, zone) {
  return fares.find((fare) => fare.terminal === terminal && fare.zone === zone)?.baseCents ?? null;
}
