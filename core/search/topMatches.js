// Each further match with the same kind and name loses these points, so that a terminus's bays do not fill the list.
const DUPLICATE_PENALTY_POINTS = 4;
// How many matches are kept per requested result, to be ranked again with the duplicate penalty.
const CAPACITY_FACTOR = 2;

function compareMatches(first, second) {
  return second.score - first.score || first.document.order - second.document.order;
}

function penaliseDuplicates(sortedMatches) {
  const countByName = new Map();
  return sortedMatches.map(({ document, score }) => {
    const key = `${document.entry.kind} ${document.name.joinedWords}`;
    const duplicateCount = countByName.get(key) ?? 0;
    countByName.set(key, duplicateCount + 1);
    return { document, score: score - duplicateCount * DUPLICATE_PENALTY_POINTS };
  });
}

/** Collects the best-scoring documents, at most one per entry. */
export function createTopMatches(limit) {
  const capacity = limit * CAPACITY_FACTOR;
  let matchByEntry = new Map();
  let minScore = 0;

  const listBestMatches = () => [...matchByEntry.values()].sort(compareMatches).slice(0, capacity);

  function discardWorstMatches() {
    const matches = listBestMatches();
    matchByEntry = new Map(matches.map((match) => [match.document.entry, match]));
    minScore = matches[capacity - 1].score;
  }

  return {
    /** A document has to exceed this score to be kept. */
    getMinScore: () => minScore,
    isEmpty: () => matchByEntry.size === 0,
    addMatch(document, score) {
      if (score <= (matchByEntry.get(document.entry)?.score ?? minScore)) return;
      matchByEntry.set(document.entry, { document, score });
      if (matchByEntry.size === 2 * capacity) discardWorstMatches();
    },
    listDocuments: () =>
      penaliseDuplicates(listBestMatches())
        .sort(compareMatches)
        .slice(0, limit)
        .map(({ document }) => document),
  };
}
