/** The first of `rules` for which `tags` has one of the values that the rule's `tags`, `{ key: values[] }`, lists. */
export function findRule(rules, tags) {
  return rules.find((rule) => Object.keys(rule.tags).some((key) => rule.tags[key].includes(tags[key])));
}
