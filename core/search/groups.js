/** Appends `value` to the array that the Map `groups` holds for `key`. */
export function appendToGroup(groups, key, value) {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}
