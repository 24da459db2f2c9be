// The planner's limits and weights. docs/planner.md explains each.

const METRES_PER_SECOND_BY_PACE = { slow: 1, normal: 1.25, fast: 1.5 };

export const WALKING_PACES = Object.keys(METRES_PER_SECOND_BY_PACE);

/** Limit of the first and the last walk. */
export const MAX_END_WALK_METRES = 1000;
/** Limit of the first and the last walk when MAX_END_WALK_METRES gives no ride. */
export const MAX_WIDENED_END_WALK_METRES = 2500;
export const MAX_TRANSFER_WALK_METRES = 500;
export const MAX_WALK_ONLY_METRES = 2000;

/** Vehicles boarded in one journey. Staying aboard is not a boarding. */
export const MAX_BOARDINGS = 5;
export const TRANSFER_BUFFER_SECONDS = 60;
/** The cost of one change when journeys are compared. */
export const CHANGE_PENALTY_SECONDS = 180;
/** The journey with the fewest changes is offered when it is within this time of the best one. */
export const FEWEST_CHANGES_WINDOW_SECONDS = 1800;
export const TIGHT_CHANGE_SECONDS = 180;
export const SEARCH_WINDOW_SECONDS = 86_400;
export const MAX_OPTIONS = 5;

export function getWalkSeconds(metres, pace = 'normal') {
  return Math.ceil(metres / METRES_PER_SECOND_BY_PACE[pace]);
}
