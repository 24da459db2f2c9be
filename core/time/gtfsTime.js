const GTFS_TIME = /^(\d{1,3}):([0-5]\d)(?::([0-5]\d))?$/;

/** Parses `H:MM:SS` or `H:MM` into seconds from the start of the service day. Returns null for any other text. */
export function parseGtfsTime(text) {
  const match = GTFS_TIME.exec(text);
  return match && Number(match[1]) * 3600 + Number(match[2]) * 60 + Number(match[3] ?? 0);
}

/** Formats as `HH:MM:SS`; the hour may exceed 23. */
export function formatGtfsTime(seconds) {
  const parts = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}
