const DAY_MS = 24 * 60 * 60_000;

const OFFERS = [
  {
    id: 'ferry-return',
    types: ['personalised', 'flex'],
    validDayCount: 12,
    title: { en: 'Half-price return on the harbour ferries', mt: 'Ritorn b’nofs prezz fuq il-laneċ tal-port' },
  },
  {
    id: 'top-up-bonus',
    types: ['personalised', 'flex'],
    validDayCount: 26,
    title: { en: 'Top up €20 and get €2 extra', mt: 'Żid €20 u ħu €2 żejda' },
  },
  {
    id: 'weekend-companion',
    types: ['personalised'],
    validDayCount: 45,
    title: { en: 'A friend rides free at weekends', mt: 'Ħabib jivvjaġġa b’xejn fi tmiem il-ġimgħa' },
  },
];

/** The offers are dated from `nowMs`, so they are valid whatever the dev clock says. */
export function listOffers({ type, hasOffers }, nowMs) {
  const noonMs = (Math.floor(nowMs / DAY_MS) + 0.5) * DAY_MS;
  return OFFERS.filter(({ types }) => hasOffers && types.includes(type)).map(({ id, title, validDayCount }) => ({
    id,
    title,
    validUntil: new Date(noonMs + validDayCount * DAY_MS).toISOString(),
  }));
}
