/**
 * The part of the simulation that tests can set.
 * `tripOverrides` maps a trip id to `{ status, delaySeconds, skippedStopIds, occupancy, vehicleAgeSeconds }`, where
 * every field is optional. `alertOverrides` maps an alert id to an alert, or to null to end it.
 */
export function createScenario() {
  return { hasDisruptions: true, tripOverrides: new Map(), alertOverrides: new Map() };
}
