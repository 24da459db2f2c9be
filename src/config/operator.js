/** The network that this build serves. Its bounds and time zone come from the operator's feed. */
export const operator = {
  name: 'Malta',
  capital: { name: 'Valletta', lat: 35.8969, lon: 14.5106 },
};
