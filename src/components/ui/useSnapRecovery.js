/** A phone keeps a covered screen's layout, so its sheet stays at its snap point. */
export function useSnapRecovery() {}
