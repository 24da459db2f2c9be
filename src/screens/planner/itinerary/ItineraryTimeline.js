import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { useMapCamera } from '../../../components/map/useMapCamera';
import { useMapScene } from '../../../components/map/useMapScene';
import { TimelineStep } from '../../../components/planner/timeline/TimelineStep';
import { useOpenScreen } from '../../../navigation/useOpenScreen';
import { buildJourneyScene, listLegPoints } from '../../../utils/journey/journeyScene';
import { listTimelineSteps } from '../../../utils/journey/timelineSteps';

/** The steps of `option`, and its legs on the map. Pressing a step frames it; pressing it again frames the whole. */
export function ItineraryTimeline({ link, option, alerts, vehicles, nowMs, onPressStep }) {
  const openScreen = useOpenScreen();
  const camera = useMapCamera();
  const [selectedKey, setSelectedKey] = useState(null);
  const { legs } = option;
  const steps = useMemo(() => listTimelineSteps(legs), [legs]);
  const selectedStep = steps.find(({ key }) => key === selectedKey);
  const selectedLeg = selectedStep?.leg;
  const openAlert = (alertId) => openScreen('AlertDetail', { alertId });

  const scene = useMemo(
    () => buildJourneyScene(legs, (leg) => Boolean(selectedLeg) && leg !== selectedLeg),
    [legs, selectedLeg],
  );
  useMapScene({ ...scene, vehicles, onPressStop: (stopId) => openScreen('StopDetail', { stopId }) });

  const frameSelection = useEffectEvent(() => {
    if (selectedStep && !selectedLeg) camera.centreOn(selectedStep.place);
    else camera.fitPoints(listLegPoints(selectedLeg ? [selectedLeg] : legs));
  });
  useEffect(() => frameSelection(), [selectedKey]);

  function handlePressStep({ key }, stepView) {
    setSelectedKey(key === selectedKey ? null : key);
    onPressStep(stepView);
  }

  function getEndProps(index) {
    if (index === 0) return { end: 'from', endName: link.fromName };
    return index === steps.length - 1 ? { end: 'to', endName: link.toName } : null;
  }

  return steps.map((step, index) => (
    <TimelineStep
      key={step.key}
      step={step}
      {...getEndProps(index)}
      alerts={alerts.filter(({ id }) => step.leg?.alertIds?.includes(id))}
      isSelected={step === selectedStep}
      nowMs={nowMs}
      onPress={(stepView) => handlePressStep(step, stepView)}
      onPressAlert={openAlert}
    />
  ));
}
