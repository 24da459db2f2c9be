import pLimit from 'p-limit';

const PAGE_SIZE = 300;
const MAX_CONCURRENCY = 20;

/** Yields the documents of `query` in pages. The caller may change or delete a page's documents. */
export async function* readQueryPages(query) {
  let pageQuery = query.limit(PAGE_SIZE);
  while (true) {
    const { docs } = await pageQuery.get();
    if (docs.length > 0) yield docs;
    if (docs.length < PAGE_SIZE) return;
    pageQuery = query.limit(PAGE_SIZE).startAfter(docs.at(-1));
  }
}

async function writeQueryResults(query, addWrite) {
  for await (const documents of readQueryPages(query)) {
    const batch = query.firestore.batch();
    for (const { ref } of documents) addWrite(batch, ref);
    await batch.commit();
  }
}

export function deleteQueryResults(query) {
  return writeQueryResults(query, (batch, reference) => batch.delete(reference));
}

export function updateQueryResults(query, changes) {
  return writeQueryResults(query, (batch, reference) => batch.update(reference, changes));
}

/** Calls `processDocument` for every result, also after a call fails, and then rejects with the first failure. */
export async function processQueryResults(query, processDocument) {
  const limit = pLimit(MAX_CONCURRENCY);
  const errors = [];
  for await (const documents of readQueryPages(query)) {
    await Promise.all(
      documents.map((snapshot) => limit(processDocument, snapshot).catch((error) => errors.push(error))),
    );
  }
  if (errors.length > 0) throw errors[0];
}
