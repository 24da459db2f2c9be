import { MS_PER_MINUTE } from '../../../utils/journey/describeJourney';
import { createBrokenReminder, createReminder, getReminderTimeMs } from './createReminder';

const MIN_SHIFT_MS = MS_PER_MINUTE;
const MIN_REPEAT_LEAD_MS = 10 * MS_PER_MINUTE;

/** A delivered reminder is repeated only if the rider must now leave sooner, or not for MIN_REPEAT_LEAD_MS. */
function needsRepeat(reminder, departAtMs, nowMs) {
  const mustLeaveSooner = departAtMs < reminder.departAtMs && nowMs < reminder.departAtMs;
  return mustLeaveSooner || departAtMs - nowMs >= MIN_REPEAT_LEAD_MS;
}

/** `reminder` revised to match the live `option`, or null when it needs no change. */
export function reviseReminder({ reminder, option, nowMs }, format) {
  const { link, isBroken, hasNotification } = reminder;
  if (option.problem) return isBroken ? null : createBrokenReminder({ reminder, option, nowMs }, format);

  const departAtMs = Date.parse(option.departAt);
  const hasRecovered = isBroken && departAtMs > nowMs;
  const hasMoved = !isBroken && Math.abs(departAtMs - reminder.departAtMs) >= MIN_SHIFT_MS;
  if (!hasRecovered && !hasMoved) return null;

  const isDelivered = !isBroken && reminder.notifyAtMs <= nowMs;
  const keepsTime = isDelivered && !needsRepeat(reminder, departAtMs, nowMs);
  const notifyAtMs = keepsTime ? reminder.notifyAtMs : (getReminderTimeMs(departAtMs, nowMs) ?? nowMs);
  return { ...createReminder({ link, option, notifyAtMs }, format), hasNotification };
}
