// The control commands. Each is `{ schema, apply(parameters) }`; client.js documents what they do.
import { z } from 'zod';
import { buildGtfsZip } from '../gtfs/buildGtfsZip.js';
import { removeStop, renumberStop } from '../network/editNetwork.js';
import { OUTAGE_MODES } from './feedRouter.js';

const OCCUPANCY_STATUSES = [
  'EMPTY',
  'MANY_SEATS_AVAILABLE',
  'FEW_SEATS_AVAILABLE',
  'STANDING_ROOM_ONLY',
  'CRUSHED_STANDING_ROOM_ONLY',
  'FULL',
  'NOT_ACCEPTING_PASSENGERS',
];

const translatedText = z.union([z.string().transform((text) => ({ en: text })), z.record(z.string(), z.string())]);
const epochMs = z.number().nonnegative();
const ageSeconds = z.int().nonnegative();

function defineCommand(shape, apply) {
  return { schema: z.strictObject(shape), apply };
}

/** Schemas that accept only the ids of the current network, so that a mistyped id fails its test at once. */
function createIdSchemas(state) {
  const createIdSchema = (listRecords) =>
    z.string().refine((id) => state.network && listRecords(state.network).some((record) => record.id === id), {
      error: ({ input }) => `The simulated network has no id "${input}"`,
    });
  return {
    tripId: createIdSchema(({ patterns }) => patterns.flatMap(({ trips }) => trips)),
    stopId: createIdSchema(({ stops, stations }) => [...stops, ...stations]),
    routeId: createIdSchema(({ routes }) => routes),
  };
}

function createTripCommands(state, { tripId, stopId }) {
  const defineTripCommand = (shape, getChanges) =>
    defineCommand({ tripId, ...shape }, (parameters) => {
      const override = state.scenario.tripOverrides.get(parameters.tripId) ?? {};
      state.scenario.tripOverrides.set(parameters.tripId, { ...override, ...getChanges(parameters, override) });
    });
  return {
    delayTrip: defineTripCommand({ delaySeconds: z.int() }, ({ delaySeconds }) => ({
      status: 'tracked',
      delaySeconds,
    })),
    cancelTrip: defineTripCommand({}, () => ({ status: 'cancelled' })),
    silenceTrip: defineTripCommand({}, () => ({ status: 'silent' })),
    skipStop: defineTripCommand({ stopId }, (parameters, { skippedStopIds = [] }) => ({
      skippedStopIds: [...skippedStopIds, parameters.stopId],
    })),
    setOccupancy: defineTripCommand({ occupancy: z.enum(OCCUPANCY_STATUSES) }, ({ occupancy }) => ({ occupancy })),
    ageVehicle: defineTripCommand({ ageSeconds }, (parameters) => ({ vehicleAgeSeconds: parameters.ageSeconds })),
  };
}

function createAlertCommands({ state, clock }, { routeId, stopId }) {
  const alertShape = {
    id: z.string().min(1),
    title: translatedText,
    description: translatedText.optional(),
    severity: z.enum(['info', 'warning', 'severe']).default('warning'),
    routeIds: z.array(routeId).default([]),
    stopIds: z.array(stopId).default([]),
    closesStops: z.boolean().default(false),
    startsAtMs: epochMs.optional(),
    endsAtMs: epochMs.optional(),
  };
  return {
    publishAlert: defineCommand(alertShape, ({ closesStops, ...alert }) => {
      const closure = closesStops ? { effect: 'NO_SERVICE', startsAtMs: alert.startsAtMs ?? clock.getTimeMs() } : {};
      state.scenario.alertOverrides.set(alert.id, { ...alert, ...closure });
    }),
    endAlert: defineCommand({ id: alertShape.id }, ({ id }) => state.scenario.alertOverrides.set(id, null)),
  };
}

function createTimetableCommands(state, { stopId }) {
  const publishNetwork = (network) => Object.assign(state, { network, zipBytes: buildGtfsZip(network) });
  return {
    renumberStop: defineCommand({ stopId, newStopId: z.string().min(1) }, (parameters) => {
      publishNetwork(renumberStop(state.network, parameters.stopId, parameters.newStopId));
    }),
    removeStop: defineCommand({ stopId }, (parameters) => {
      publishNetwork(removeStop(state.network, parameters.stopId));
    }),
  };
}

function createFeedCommands({ state, clock, feeds }) {
  const feedNames = feeds.map(({ name }) => name);
  const outageShape = { mode: z.enum(OUTAGE_MODES).nullable(), feeds: z.array(z.enum(feedNames)).default(feedNames) };
  return {
    setDisruptions: defineCommand({ isEnabled: z.boolean() }, ({ isEnabled }) => {
      state.scenario.hasDisruptions = isEnabled;
    }),
    freezeFeeds: defineCommand({ ageSeconds: ageSeconds.default(0) }, (parameters) => {
      state.frozenAtMs = clock.getTimeMs() - parameters.ageSeconds * 1000;
    }),
    setOutage: defineCommand(outageShape, (parameters) => {
      for (const name of parameters.feeds) state.outageByFeed.set(name, parameters.mode);
    }),
  };
}

export function createCommands(operator) {
  const { state, clock } = operator;
  const idSchemas = createIdSchemas(state);
  return {
    ...createTripCommands(state, idSchemas),
    ...createAlertCommands(operator, idSchemas),
    ...createTimetableCommands(state, idSchemas),
    ...createFeedCommands(operator),
    setClock: defineCommand({ nowMs: epochMs, isHeld: z.boolean().default(false) }, ({ nowMs, isHeld }) =>
      isHeld ? clock.holdAt(nowMs) : clock.runFrom(nowMs),
    ),
    reset: defineCommand({}, operator.resetState),
  };
}
