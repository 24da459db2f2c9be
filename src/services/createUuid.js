import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

const UUID_BYTE_COUNT = 16;

/** Hermes has no global `crypto`, so the random bytes come from expo-crypto. */
export function createUuid() {
  return v4({ random: getRandomValues(new Uint8Array(UUID_BYTE_COUNT)) });
}
