import { listAlerts } from '@waslet/core/alerts/alerts.js';
import { getRealtimeState } from '@waslet/core/realtime/freshness.js';
import { createServedTimetableReader } from '../timetable/servedTimetable.js';
import { createNetworkCache } from '../transit/networkCache.js';
import { createRealtimeCache } from '../transit/realtimeCache.js';
import { recordDeliveries } from './recordDeliveries.js';
import { sendPendingDeliveries } from './sendDeliveries.js';
import { reindexOutdatedUsers } from './subscriptions.js';

function createAlertFinder(context) {
  const alertsByLanguage = new Map();
  return function findActiveAlert(alertId, language) {
    if (!alertsByLanguage.has(language)) alertsByLanguage.set(language, listAlerts({ ...context, language }, {}));
    return alertsByLanguage.get(language).find(({ id }) => id === alertId);
  };
}

/** Returns the scheduled handler that sends one push per active alert and subscribed user. */
export function createFanOutHandler(services) {
  const { database, settings, clock, logger, pushSender } = services;
  if (!pushSender) return async () => {};

  const networkCache = createNetworkCache({
    readServedTimetable: createServedTimetableReader(database),
    regionDirectory: settings.regionDirectory,
    clock,
    logger,
  });
  // A feed of no stated kind may hold any entity.
  const alertFeeds = settings.realtimeFeeds.filter(({ kind }) => !kind || kind === 'alerts');
  const realtimeCache = createRealtimeCache({ feeds: alertFeeds, clock, logger });

  return async function fanOutAlerts() {
    const latest = await networkCache.reloadLatest();
    if (!latest) return;
    const { network } = latest;
    await reindexOutdatedUsers(database, network);

    const realtime = await realtimeCache.fetchSnapshot(network.timetable);
    const context = { timetable: network.timetable, realtime, nowMs: clock.getTimeMs() };
    // Without the feed, the alert of a pending delivery would look as if it had ended.
    if (getRealtimeState(realtime, 'alerts', context.nowMs) === 'none') return;

    for (const alert of listAlerts(context, {})) await recordDeliveries(database, alert);
    await sendPendingDeliveries(services, createAlertFinder(context));
  };
}
