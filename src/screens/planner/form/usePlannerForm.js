import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useClock } from '../../../hooks/useNowMs';
import { resolvePlannerForm } from './resolvePlannerForm';
import { useRiderEnd } from './useRiderEnd';

const POSITION_TIMEOUT_MS = 10_000;
const TIME_STEP_MS = 5 * 60_000;
// How far ahead the time field starts in each mode.
const DEFAULT_LEAD_MS = { departAt: TIME_STEP_MS, arriveBy: 60 * 60_000 };

/**
 * The state of the planner's form. `onSubmit` receives its values once they are valid. With `submitsOnMount`,
 * `initialValues` are submitted at once. If an end needs the rider's position, a submission waits for it until
 * POSITION_TIMEOUT_MS.
 */
export function usePlannerForm({ initialValues, submitsOnMount, onSubmit }) {
  const clock = useClock();
  const { position, problem: locationProblem } = useRiderEnd();
  const context = { position, isPositionPending: !position && !locationProblem, clock };
  const form = useForm({ defaultValues: initialValues, resolver: resolvePlannerForm, context });
  const storedValues = useWatch({ control: form.control });
  const [isSubmitPending, setIsSubmitPending] = useState(submitsOnMount);

  const getUsableEnd = (end) => (end?.isRiderLocation && locationProblem ? null : end);
  const values = { ...storedValues, from: getUsableEnd(storedValues.from), to: getUsableEnd(storedValues.to) };
  const isLocating = !position && [values.from, values.to].some((end) => end?.isRiderLocation);

  function handleValidSubmit() {
    setIsSubmitPending(false);
    onSubmit(values);
  }

  const submitPendingValues = useEffectEvent(form.handleSubmit(handleValidSubmit, () => setIsSubmitPending(false)));
  useEffect(() => {
    if (isSubmitPending && !isLocating) submitPendingValues();
  }, [isSubmitPending, isLocating]);
  useEffect(() => {
    if (!isSubmitPending) return undefined;
    const timerId = setTimeout(() => submitPendingValues(), POSITION_TIMEOUT_MS);
    return () => clearTimeout(timerId);
  }, [isSubmitPending]);

  function changeValues(changes) {
    form.reset({ ...values, ...changes });
    setIsSubmitPending(false);
  }

  function changeTimeMode(timeMode) {
    const needsTime = values.timeMode === 'now' && timeMode !== 'now';
    const timeMs = needsTime
      ? Math.ceil((clock.getTimeMs() + DEFAULT_LEAD_MS[timeMode]) / TIME_STEP_MS) * TIME_STEP_MS
      : values.timeMs;
    changeValues({ timeMode, timeMs });
  }

  return {
    values,
    errors: form.formState.errors,
    locationProblem,
    isSubmitPending,
    isLocating,
    changeValues,
    changeTimeMode,
    swapEnds: () => changeValues({ from: values.to, to: values.from }),
    submitSearch: () => setIsSubmitPending(true),
  };
}
