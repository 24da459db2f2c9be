/** On a phone, the sheet's pan gesture already cancels the press of the row beneath the finger. */
export function suppressClickAfterDrag() {}
