// The operator's data is `{ onDemand, shuttle }`, stored in `settings/onDemand`, `settings/shuttle` and `hotels`.
// It is written and read in one transaction, so no reader sees parts of two loads.
import { hashToDocumentId } from '../documentId.js';

export const compareNames = (first, second) => first.name.localeCompare(second.name, 'en');

function getReferences(database) {
  return {
    onDemand: database.doc('settings/onDemand'),
    shuttle: database.doc('settings/shuttle'),
    hotels: database.collection('hotels'),
  };
}

/** A service that was never loaded is null. */
export function readOperatorData(database) {
  const references = getReferences(database);
  async function readDocuments(transaction) {
    const [onDemand, shuttle] = await transaction.getAll(references.onDemand, references.shuttle);
    const hotels = (await transaction.get(references.hotels)).docs.map((hotel) => hotel.data()).sort(compareNames);
    return { onDemand: onDemand.data() ?? null, shuttle: shuttle.exists ? { ...shuttle.data(), hotels } : null };
  }
  return database.runTransaction(readDocuments, { readOnly: true });
}

/** Replaces the data of each service that is not null. */
export function writeOperatorData(database, { onDemand, shuttle }) {
  const references = getReferences(database);
  return database.runTransaction(async (transaction) => {
    if (shuttle) {
      const { hotels, ...settings } = shuttle;
      const hotelByDocumentId = new Map(hotels.map((hotel) => [hashToDocumentId(hotel.id), hotel]));
      const { docs } = await transaction.get(references.hotels.select());
      for (const { ref } of docs.filter(({ id }) => !hotelByDocumentId.has(id))) transaction.delete(ref);
      for (const [documentId, hotel] of hotelByDocumentId) transaction.set(references.hotels.doc(documentId), hotel);
      transaction.set(references.shuttle, settings);
    }
    if (onDemand) transaction.set(references.onDemand, onDemand);
  });
}
