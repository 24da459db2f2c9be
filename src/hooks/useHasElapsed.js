import { useEffect, useState } from 'react';

/** False until `durationMs` after the caller mounted. */
export function useHasElapsed(durationMs) {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timerId = setTimeout(() => setHasElapsed(true), durationMs);
    return () => clearTimeout(timerId);
  }, [durationMs]);
  return hasElapsed;
}
