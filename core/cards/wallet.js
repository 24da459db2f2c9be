// A wallet is `{ defaultId, travelCards, paymentMethods }`, with each list oldest first. A source is an entry of either
// list. No function here mutates its arguments.
export const EMPTY_WALLET = { defaultId: null, travelCards: [], paymentMethods: [] };

export function isTravelCard(source) {
  return source.cardNumberLast4 !== undefined;
}

/** A bank card is valid through its expiry month, in UTC. `expMonth` is 1 to 12. */
export function isMethodExpired({ expMonth, expYear }, nowMs) {
  return nowMs >= Date.UTC(expYear, expMonth, 1);
}

export function isSourceExpired(source, nowMs) {
  return !isTravelCard(source) && isMethodExpired(source, nowMs);
}

export function findSource({ travelCards, paymentMethods }, sourceId) {
  return [...travelCards, ...paymentMethods].find(({ id }) => id === sourceId) ?? null;
}

function listUnexpiredMethods({ paymentMethods }, nowMs) {
  return paymentMethods.filter((method) => !isMethodExpired(method, nowMs));
}

function findNewestMethod(wallet, nowMs) {
  return listUnexpiredMethods(wallet, nowMs).pop() ?? null;
}

/** Travel cards pay for on-demand seats only. */
export function listUsableSources(wallet, service, nowMs) {
  const travelCards = service === 'on_demand' ? wallet.travelCards : [];
  return [...travelCards, ...listUnexpiredMethods(wallet, nowMs)];
}

/** The source that a booking form preselects, or null. */
export function choosePaymentSource(wallet, service, nowMs) {
  const sources = listUsableSources(wallet, service, nowMs);
  return sources.find(({ id }) => id === wallet.defaultId) ?? findNewestMethod(wallet, nowMs) ?? sources[0] ?? null;
}

/** `method` becomes the default unless the wallet has a default that can still pay. */
export function addPaymentMethod(wallet, method, nowMs) {
  const defaultSource = findSource(wallet, wallet.defaultId);
  const isDefaultUsable = defaultSource !== null && !isSourceExpired(defaultSource, nowMs);
  return {
    ...wallet,
    defaultId: isDefaultUsable ? wallet.defaultId : method.id,
    paymentMethods: [...wallet.paymentMethods, method],
  };
}

/** Removing the default promotes the newest unexpired payment method. */
export function removeSource(wallet, sourceId, nowMs) {
  const isRetained = ({ id }) => id !== sourceId;
  const remainder = {
    ...wallet,
    travelCards: wallet.travelCards.filter(isRetained),
    paymentMethods: wallet.paymentMethods.filter(isRetained),
  };
  if (wallet.defaultId !== sourceId) return remainder;
  return { ...remainder, defaultId: findNewestMethod(remainder, nowMs)?.id ?? null };
}
