import { getStopsPath } from '@waslet/core/api/paths.js';
import { useState } from 'react';

import { MapTopBar } from '../../components/map/MapTopBar';
import { Card } from '../../components/ui/Card';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { useClock } from '../../hooks/useNowMs';
import { useTextFormat } from '../../hooks/useTextFormat';
import { useTransit } from '../../hooks/useTransit';
import { useWatchedEffect } from '../../hooks/useWatchedEffect';
import { PlannerForm } from './form/PlannerForm';
import { createPlannerLink, getPlannerLinkKey, listLinkedStopIds, parsePlannerLink } from './form/plannerLink';
import { resolvePlannerForm } from './form/resolvePlannerForm';
import { useRiderEnd } from './form/useRiderEnd';
import { JourneyResults } from './results/JourneyResults';
import { getEffectiveTime } from './results/pages';
import { relocateSearch } from './results/relocateSearch';

/** The search for the form's `values`, or null when they are invalid. */
function resolveSearch(values, context) {
  const { errors, values: search } = resolvePlannerForm(values, context);
  return Object.keys(errors).length === 0 ? search : null;
}

/** Shows the results of valid values, and otherwise the form. `onSubmit` receives each search that the rider makes. */
function Planner({ initialValues, onSubmit, onClose }) {
  const context = { position: useRiderEnd().position, clock: useClock() };
  const [values, setValues] = useState(initialValues);
  const [search, setSearch] = useState(() => resolveSearch(initialValues, context));
  const [isEditing, setIsEditing] = useState(false);

  const relocatedSearch = search && relocateSearch(search, context.position);
  useWatchedEffect(() => {
    if (relocatedSearch) setSearch(relocatedSearch);
  }, Boolean(relocatedSearch));

  function submitValues(nextValues) {
    const nextSearch = resolveSearch(nextValues, context);
    setValues(nextValues);
    setSearch(nextSearch);
    setIsEditing(false);
    if (nextSearch) onSubmit(nextSearch);
  }

  const getEffectiveValues = () => ({ ...values, ...getEffectiveTime(values, context.clock.getTimeMs()) });

  function handleEdit() {
    setValues(getEffectiveValues());
    setIsEditing(true);
  }

  if (isEditing || !search) {
    // Both ends without a search lack the rider's position or are invalid. The form waits for it or shows the error.
    const submitsOnMount = !search && Boolean(values.from && values.to);
    return (
      <PlannerForm initialValues={values} submitsOnMount={submitsOnMount} onSubmit={submitValues} onClose={onClose} />
    );
  }
  return (
    <JourneyResults
      key={getPlannerLinkKey(createPlannerLink(search))}
      search={search}
      onEdit={handleEdit}
      onSwap={() => submitValues({ ...getEffectiveValues(), from: values.to, to: values.from })}
      onClose={onClose}
    />
  );
}

/** Opens the planner on `params` as they are at mount, once the stops that they name are known. */
function LinkedPlanner({ params, ...props }) {
  const { language } = useTextFormat();
  const [initialValues, setInitialValues] = useState(null);
  const stopIds = initialValues ? [] : listLinkedStopIds(params);
  const path = stopIds.length > 0 ? getStopsPath(stopIds, { lang: language }) : null;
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
