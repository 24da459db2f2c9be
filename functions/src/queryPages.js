const PAGE_SIZE = 300;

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

export async function deleteQueryResults(query) {
  for await (const documents of readQueryPages(query)) {
    const batch = query.firestore.batch();
    for (const { ref } of documents) batch.delete(ref);
    await batch.commit();
  }
}
