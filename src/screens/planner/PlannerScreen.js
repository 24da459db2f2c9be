import { getStopsPath } from '@waslet/core/api/paths.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MapTopBar } from '../../components/map/MapTopBar';
import { PinPicker } from '../../components/planner/form/PinPicker';
import { Card } from '../../components/ui/Card';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { useTransit } from '../../hooks/useTransit';
import { EndsOnMap } from './form/EndsOnMap';
import { PlannerCard } from './form/PlannerCard';
import { createPlannerLink, getPlannerLinkKey, listLinkedStopIds, parsePlannerLink } from './form/plannerLink';
import { useEndName } from './form/useEndName';
import { usePlannerForm } from './form/usePlannerForm';
import { JourneyResults } from './results/JourneyResults';
import { useAndroidBack } from './useAndroidBack';

/** Shows the form, the pin picker or the results. `onSubmit` receives each valid search. */
function Planner({ initialValues, onSubmit, onClose }) {
  const [search, setSearch] = useState(null);
  const [pinnedEnd, setPinnedEnd] = useState(null);
  const form = usePlannerForm({ initialValues, onSearch: handleSearch });
  const [isLinkPending, setIsLinkPending] = useState(form.isSubmitPending);
  const names = { from: useEndName(form.values.from), to: useEndName(form.values.to) };
  const closePinPicker = () => setPinnedEnd(null);
  useAndroidBack(pinnedEnd && closePinPicker);

  function handleSearch(nextSearch) {
    setIsLinkPending(false);
    setSearch(nextSearch);
    if (nextSearch) onSubmit(nextSearch);
  }

  function handlePick(point) {
    form.changeValues({ [pinnedEnd]: point });
    closePinPicker();
  }

  function handleReverse() {
    form.swapEnds();
    form.submitSearch();
  }

  // A link with both ends goes straight to its results, without a frame of the form.
  if (isLinkPending && form.isSubmitPending && !form.isLocating) return null;
  if (pinnedEnd) return <PinPicker end={pinnedEnd} onPick={handlePick} onCancel={closePinPicker} />;
  if (search) {
    return (
      <JourneyResults
        key={getPlannerLinkKey(createPlannerLink(search))}
        search={search}
        names={names}
        onEdit={() => setSearch(null)}
        onSwap={handleReverse}
        onClose={onClose}
      />
    );
  }
  return (
    <>
      <EndsOnMap from={form.values.from} to={form.values.to} />
      <PlannerCard form={form} names={names} onChooseOnMap={setPinnedEnd} onClose={onClose} />
    </>
  );
}

/** Opens the planner on `params` as they are at mount, once the stops that they name are known. */
function LinkedPlanner({ params, ...props }) {
  const { i18n } = useTranslation();
  const [initialValues, setInitialValues] = useState(null);
  const stopIds = initialValues ? [] : listLinkedStopIds(params);
  const path = stopIds.length > 0 ? getStopsPath(stopIds, { lang: i18n.language }) : null;
  const { data, isLoading } = useTransit(path, { showSavedFirst: true });
  if (!initialValues && !isLoading) setInitialValues(parsePlannerLink(params, data?.stops ?? []));

  if (initialValues) return <Planner initialValues={initialValues} {...props} />;
  return (
    <MapTopBar>
      <Card isFloating isPadded={false}>
        <SkeletonRows rowCount={2} />
      </Card>
    </MapTopBar>
  );
}

export function PlannerScreen({ navigation, route }) {
  const params = route.params ?? {};
  const linkKey = getPlannerLinkKey(params);
  // A search writes its params, so that it survives a reload. Only params from elsewhere mount a new planner.
  const [submitted, setSubmitted] = useState(null);
  const plannerKey = submitted?.linkKeys.includes(linkKey) ? submitted.plannerKey : linkKey;

  function handleSubmit(search) {
    const link = createPlannerLink(search);
    setSubmitted({ plannerKey, linkKeys: [linkKey, getPlannerLinkKey(link)] });
    navigation.replaceParams(link);
  }

  return <LinkedPlanner key={plannerKey} params={params} onSubmit={handleSubmit} onClose={() => navigation.goBack()} />;
}
