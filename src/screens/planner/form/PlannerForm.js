import { useState } from 'react';

import { PinPicker } from '../../../components/planner/form/PinPicker';
import { useAndroidBack } from '../useAndroidBack';
import { EndsOnMap } from './EndsOnMap';
import { PlannerCard } from './PlannerCard';
import { useEndName } from './useEndName';
import { usePlannerForm } from './usePlannerForm';

/** The planner's card, or the pin picker for one of its ends. `formOptions` are those of `usePlannerForm`. */
export function PlannerForm({ onClose, ...formOptions }) {
  const form = usePlannerForm(formOptions);
  const { from, to } = form.values;
  const names = { from: useEndName(from), to: useEndName(to) };
  const [pinnedEnd, setPinnedEnd] = useState(null);
  const closePinPicker = () => setPinnedEnd(null);
  useAndroidBack(pinnedEnd && closePinPicker);

  function handlePick(point) {
    form.changeValues({ [pinnedEnd]: point });
    closePinPicker();
  }

  if (pinnedEnd) return <PinPicker end={pinnedEnd} onPick={handlePick} onCancel={closePinPicker} />;
  return (
    <>
      <EndsOnMap from={from} to={to} />
      <PlannerCard form={form} names={names} onChooseOnMap={setPinnedEnd} onClose={onClose} />
    </>
  );
}
