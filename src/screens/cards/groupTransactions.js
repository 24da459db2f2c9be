import { getLocalDay } from '@waslet/core/time/serviceDay.js';

/**
 * Groups the transactions of `pages` into `{ day, transactions }` by calendar day in `timeZone`, keeping their order. A
 * transaction that two pages both hold, because a newer one shifted the pages, appears once.
 */
export function groupTransactionsByDay(pages, timeZone) {
  const transactionsById = new Map(pages.flatMap((page) => page.transactions).map((entry) => [entry.id, entry]));
  const groupsByDay = new Map();
  for (const transaction of transactionsById.values()) {
    const day = getLocalDay(timeZone, Date.parse(transaction.occurredAt));
    if (!groupsByDay.has(day)) groupsByDay.set(day, { day, transactions: [] });
    groupsByDay.get(day).transactions.push(transaction);
  }
  return [...groupsByDay.values()];
}
