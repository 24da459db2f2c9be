// OpenStreetMap's access rules for pedestrians.

const WALKABLE_HIGHWAYS = new Set([
  'trunk',
  'trunk_link',
  'primary',
  'primary_link',
  'secondary',
  'secondary_link',
  'tertiary',
  'tertiary_link',
  'unclassified',
  'residential',
  'living_street',
  'service',
  'road',
  'track',
  'pedestrian',
  'footway',
  'path',
  'steps',
  'corridor',
  'elevator',
  'platform',
  'cycleway',
  'bridleway',
]);
const UNBUILT_HIGHWAYS = new Set(['construction', 'proposed', 'abandoned', 'razed']);
const ARTERIAL_HIGHWAYS = new Set(['trunk', 'trunk_link', 'primary', 'primary_link']);
const GRANTED_ACCESS = new Set(['yes', 'designated', 'permissive', 'destination', 'customers']);
const DENIED_ACCESS = new Set(['no', 'private', 'military', 'use_sidepath']);
const SIDEWALK_VALUES = new Set(['yes', 'both', 'left', 'right']);

export function isTunnel(tags) {
  return tags.tunnel === 'yes';
}

function isMotorTrafficOnly(tags) {
  if (SIDEWALK_VALUES.has(tags.sidewalk)) return false;
  return tags.motorroad === 'yes' || (isTunnel(tags) && ARTERIAL_HIGHWAYS.has(tags.highway));
}

/** Whether a way with `tags` is open to pedestrians. `foot` outranks `access`, which outranks the highway class. */
export function isWalkable(tags) {
  const isFootStructure = tags.man_made === 'pier' || tags.public_transport === 'platform';
  if (!tags.highway && !isFootStructure) return false;
  if (tags.route === 'ferry' || UNBUILT_HIGHWAYS.has(tags.highway)) return false;
  if (GRANTED_ACCESS.has(tags.foot)) return true;
  if (DENIED_ACCESS.has(tags.foot) || DENIED_ACCESS.has(tags.access) || isMotorTrafficOnly(tags)) return false;
  return isFootStructure || WALKABLE_HIGHWAYS.has(tags.highway);
}

export function isStepFree(tags) {
  if (tags.wheelchair === 'no') return false;
  return tags.highway !== 'steps' || tags['ramp:wheelchair'] === 'yes';
}

/** Whether a node with `tags` is a gate that pedestrians cannot pass. */
export function isClosedGate(tags) {
  return tags.barrier === 'gate' && DENIED_ACCESS.has(tags.foot ?? tags.access);
}
