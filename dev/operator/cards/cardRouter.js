// The card service of the local operator (docs/operator.md has the contract), and the control command that issues cards.
import { json, Router } from 'express';
import { CARD_SERVICE_KEY, CARD_SERVICE_PATH } from '../../addresses.js';
import { createCardLedger } from './cardLedger.js';
import { listOffers } from './offers.js';

function requireApiKey(request, response, next) {
  if (request.get('Authorization') === `Bearer ${CARD_SERVICE_KEY}`) next();
  else response.sendStatus(401);
}

/** The cursor is the count of older transactions, so a new transaction does not shift later pages. */
function getHistoryPage({ transactions }, { limit, cursor = transactions.length }) {
  const endIndex = Number(cursor);
  const startIndex = Math.max(0, endIndex - Number(limit));
  return {
    transactions: transactions.slice(startIndex, endIndex).reverse(),
    nextCursor: startIndex > 0 ? String(startIndex) : null,
  };
}

function createServiceRouter(cardLedger, clock) {
  const router = Router().use(requireApiKey, json());

  function serveCardResource(name, getBody) {
    router.get(`/cards/:cardId/${name}`, ({ params, query }, response) => {
      const card = cardLedger.getCard(params.cardId);
      if (card) response.json(getBody(card, query));
      else response.sendStatus(404);
    });
  }

  serveCardResource('balance', ({ balanceCents }) => ({ balanceCents }));
  serveCardResource('transactions', getHistoryPage);
  serveCardResource('offers', (card) => ({ offers: listOffers(card, clock.getTimeMs()) }));
  router.post('/verifications', ({ body }, response) => {
    const card = cardLedger.findCard(body);
    response.json({ card: card ? { id: card.id, type: card.type } : null });
  });
  router.put('/debits/:bookingId', ({ params, body }, response) => {
    response.json({ outcome: cardLedger.debitCard(params.bookingId, body) });
  });
  router.put('/reversals/:bookingId', ({ params }, response) => {
    response.json({ amountCents: cardLedger.reverseDebit(params.bookingId) });
  });
  return router;
}

/** The ledger is not part of the operator's resettable state, because wallets in Firestore refer to its cards. */
export function createCardRouter({ clock, cardLedger = createCardLedger(clock) }) {
  return Router()
    .use(CARD_SERVICE_PATH, createServiceRouter(cardLedger, clock))
    .post('/control/issueCard', json(), ({ body }, response) => {
      const { cardNumber, birthDate } = cardLedger.issueCard(body);
      response.json({ cardNumber, birthDate });
    });
}
