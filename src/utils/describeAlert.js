import { MS_PER_DAY } from '@waslet/core/time/serviceDay.js';

const MAX_KNOWN_END_MS = 365 * MS_PER_DAY;
const SEVERITY_STYLES = {
  info: { tone: 'blue', icon: 'info' },
  warning: { tone: 'amber', icon: 'alert' },
  severe: { tone: 'red', icon: 'alert' },
};

/** `{ tone, icon, title, severityLabel, effectLabel }` of an API alert. `effectLabel` is '' for a vague effect. */
export function describeAlert({ severity, effect, title }, t) {
  const effectLabel = t(`alerts.effects.${effect}`, { defaultValue: '' });
  return {
    ...SEVERITY_STYLES[severity],
    title: title || effectLabel || t('alerts.detailTitle'),
    severityLabel: t(`alerts.severities.${severity}`),
    effectLabel,
  };
}

export function hasAlertEnded({ endsAt }, nowMs) {
  return endsAt !== null && nowMs >= Date.parse(endsAt);
}

/** `{ startsAt, endsAt }` to show, each null where it is open. Operators write a far-future end for "no end". */
export function getAlertPeriod({ startsAt, endsAt, hasOpenStart }, nowMs) {
  const hasOpenEnd = endsAt === null || Date.parse(endsAt) - nowMs > MAX_KNOWN_END_MS;
  return { startsAt: hasOpenStart ? null : startsAt, endsAt: hasOpenEnd ? null : endsAt };
}
