import { groupTransactionsByDay } from './groupTransactions';

const TIME_ZONE = { name: 'Etc/GMT-1', transitionsMs: [], offsetsSeconds: [3600] };
const MORNING = { id: 'morning', occurredAt: '2026-03-10T07:00:00Z' };
const AFTER_MIDNIGHT = { id: 'afterMidnight', occurredAt: '2026-03-09T23:30:00Z' };
const EVENING = { id: 'evening', occurredAt: '2026-03-09T18:00:00Z' };

function groupPages(...pages) {
  const groups = groupTransactionsByDay(
    pages.map((transactions) => ({ transactions })),
    TIME_ZONE,
  );
  return groups.map(({ transactions }) => transactions);
}

test('a day follows the time zone and continues across pages', () => {
  expect(groupPages([MORNING], [AFTER_MIDNIGHT, EVENING])).toEqual([[MORNING, AFTER_MIDNIGHT], [EVENING]]);
});

test('a transaction on two pages appears once', () => {
  expect(groupPages([MORNING], [MORNING, EVENING])).toEqual([[MORNING], [EVENING]]);
});
