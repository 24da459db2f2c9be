// What a phone holds in format version 1; see docs/formats.md. Every later release must open this data whole, so it
// never changes. A new format gets a new fixture and a migration.
const uid = 'rider';
const stopA = { name: 'Stop A', code: null, locality: null, lat: 35.9, lon: 14.35 };
const stopB = { name: 'Stop B', code: null, locality: null, lat: 35.9, lon: 14.3722 };

export const STORED_SLICES = {
  board: { grouping: 'route' },
  device: { language: 'en', notificationPermission: 'granted', pushToken: 'token' },
  journeyPreferences: { pace: 'slow', stepFree: true },
  map: {
    recentSearches: [{ kind: 'stop', id: 'A', ...stopA, towards: null, platform: null, routes: [] }],
    dismissedAlertIds: ['old'],
  },
  session: {
    user: { uid, email: 'rider@example.com' },
    profile: { displayName: 'Stored Rider', locale: 'en', pushEnabled: true },
  },
  favourites: {
    uid,
    entries: {
      'place:359000,143500': {
        id: 'favourite',
        kind: 'place',
        refId: null,
        label: 'Stored Place',
        code: null,
        lat: 35.9,
        lon: 14.35,
        notify: true,
        createdAt: '2026-03-01T00:00:00.000Z',
      },
    },
  },
  wallet: {
    uid,
    wallet: {
      defaultId: 'method',
      travelCards: [
        {
          id: 'card',
          type: 'flex',
          cardNumberLast4: '0019',
          linkedAt: '2026-03-01T00:00:00.000Z',
          isDefault: false,
          balanceCents: 1250,
          balanceAt: '2026-03-10T08:00:00.000Z',
          isStale: false,
          newOfferCount: 0,
        },
      ],
      paymentMethods: [
        {
          id: 'method',
          brand: 'visa',
          last4: '4242',
          expMonth: 12,
          expYear: 2030,
          addedAt: '2026-03-01T00:00:00.000Z',
          isDefault: true,
          isExpired: false,
        },
      ],
    },
  },
  bookings: {
    uid,
    bookings: [
      {
        id: 'booking',
        service: 'on_demand',
        status: 'confirmed',
        travelAt: '2026-03-10T12:00:00.000Z',
        cancelUntil: '2026-03-10T11:00:00.000Z',
        createdAt: '2026-03-09T12:00:00.000Z',
        seats: 1,
        luggage: 0,
        reference: null,
        priceCents: 300,
        currency: 'EUR',
        fareItems: [{ kind: 'seat', quantity: 1, unitCents: 300, totalCents: 300 }],
        pickupStopId: 'A',
        dropoffStopId: 'B',
        terminal: null,
        direction: null,
        hotelId: null,
        pickup: stopA,
        dropoff: stopB,
        paymentSource: 'card',
        paymentRef: 'method',
        paymentLabel: { brand: 'visa', last4: '4242' },
        failureReason: null,
        refund: null,
      },
    ],
  },
};
