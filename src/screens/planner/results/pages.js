// A page of results is `{ direction, timeMode, timeMs }`. The pages turned to since the search form a stack, so that
// turning back shows the same options again.

const FULL_PAGE_SIZE = 5;
const ONE_SECOND_MS = 1000;

/**
 * The option that the next page continues from; `options` are sorted towards that page. A full page may end with an
 * option included only for its fewer changes. Journeys before that one were displaced, so it is passed over.
 */
function findBoundaryOption(options) {
  const lastOption = options[options.length - 1];
  const otherOptions = options.slice(0, -1);
  const hasFewestChanges = otherOptions.every(({ changes }) => changes > lastOption.changes);
  return options.length === FULL_PAGE_SIZE && hasFewestChanges ? otherOptions[otherOptions.length - 1] : lastOption;
}

function createLaterPage(options) {
  const sorted = [...options].sort((first, second) => Date.parse(first.departAt) - Date.parse(second.departAt));
  const timeMs = Date.parse(findBoundaryOption(sorted).departAt) + ONE_SECOND_MS;
  return { direction: 'later', timeMode: 'departAt', timeMs };
}

function createEarlierPage(options) {
  const sorted = [...options].sort((first, second) => Date.parse(second.arriveAt) - Date.parse(first.arriveAt));
  const timeMs = Date.parse(findBoundaryOption(sorted).arriveAt) - ONE_SECOND_MS;
  return { direction: 'earlier', timeMode: 'arriveBy', timeMs };
}

/** The stack after turning from the page that shows `options` in `direction`, which is 'earlier' or 'later'. */
export function turnPage(pages, direction, options) {
  if (pages.length > 0 && pages[0].direction !== direction) return pages.slice(0, -1);
  return [...pages, direction === 'later' ? createLaterPage(options) : createEarlierPage(options)];
}

/** The `{ timeMode, timeMs }` that applies to a page or a search at `nowMs`. A departure time that has passed means now. */
export function getEffectiveTime({ timeMode, timeMs }, nowMs) {
  return timeMode === 'departAt' && timeMs <= nowMs ? { timeMode: 'now', timeMs: null } : { timeMode, timeMs };
}

/** The time parameter of the request for an effective time. */
export function getTimeParameter({ timeMode, timeMs }) {
  return timeMode === 'now' ? {} : { [timeMode]: timeMs };
}
