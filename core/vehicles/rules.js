/** A vehicle is hidden once its position is older than this. */
const VEHICLE_EXPIRY_MS = 120_000;

export function isVehicleExpired({ updatedAt }, nowMs) {
  return nowMs - Date.parse(updatedAt) > VEHICLE_EXPIRY_MS;
}
