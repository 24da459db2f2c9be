// Bit flags of a call. The timetable holds the first two; trip updates and closures add the others to a dated run.

/** Never set on the last call of a run. */
export const CAN_BOARD = 1;
/** Never set on the first call of a run. */
export const CAN_ALIGHT = 2;
export const IS_LIVE = 4;
export const IS_SKIPPED = 8;
/** The vehicle has passed the call before its timetabled time. */
export const IS_PASSED = 16;
