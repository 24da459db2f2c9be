import { useState } from 'react';

/**
 * The latest answer of a `useTransit` result that came from the server, or null. It outlives failed fetches and
 * changes of path, and is discarded when `key` changes.
 */
export function useLastServerAnswer({ data, isFromTimetable }, key) {
  const [last, setLast] = useState({ key, answer: null });
  const retainedAnswer = last.key === key ? last.answer : null;
  const answer = data && !isFromTimetable ? data : retainedAnswer;
  if (last.key !== key || last.answer !== answer) setLast({ key, answer });
  return answer;
}
