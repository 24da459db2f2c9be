// `seats/{travelAt}` counts the seats of the pending and confirmed on-demand bookings of one pickup time.
import { RequestError } from '@waslet/core/api/RequestError.js';
import { FieldValue } from 'firebase-admin/firestore';

const getSeatsReference = (database, travelAt) => database.collection('seats').doc(travelAt);
const getTakenCount = (snapshot) => snapshot.get('takenCount') ?? 0;

/** Resolves to the number of seats taken at each of `travelTimes`, which are ISO strings. */
export async function countTakenSeats(database, travelTimes) {
  if (travelTimes.length === 0) return [];
  const snapshots = await database.getAll(...travelTimes.map((travelAt) => getSeatsReference(database, travelAt)));
  return snapshots.map(getTakenCount);
}

export async function takeSeats(transaction, database, { travelAt, seats }, seatCapacity) {
  const snapshot = await transaction.get(getSeatsReference(database, travelAt));
  const takenCount = getTakenCount(snapshot) + seats;
  if (takenCount > seatCapacity) throw new RequestError(409, 'sold_out', 'Too few seats are left at that pickup time.');
  transaction.set(snapshot.ref, { takenCount });
}

export function releaseSeats(transaction, database, { travelAt, seats }) {
  transaction.update(getSeatsReference(database, travelAt), { takenCount: FieldValue.increment(-seats) });
}
