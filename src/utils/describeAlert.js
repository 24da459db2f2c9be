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
