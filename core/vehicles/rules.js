/** A vehicle is hidden once its position is older than this. */
const VEHICLE_EXPIRY_MS = 120_000;

export function isPositionExpired(positionTimeMs, nowMs) {
  return nowMs - positionTimeMs > VEHICLE_EXPIRY_MS;
}

export function isVehicleExpired({ updatedAt }, nowMs) {
  return isPositionExpired(Date.parse(updatedAt), nowMs);
}
