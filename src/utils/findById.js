export function findById(records, id) {
  return records.find((record) => record.id === id);
}
