const SEPARATOR = ' · ';

/** "Bay A3 · Sliema · towards Valletta": the parts that `stop` has, without its code. */
export function describeStopLocation({ name, platform, locality, towards, isStation }, t) {
  const hasUnnamedBay = platform && !name.endsWith(` ${platform}`);
  return [
    isStation && t('stop.siblings.allBays'),
    hasUnnamedBay && t('stop.bay', { platform }),
    locality,
    towards && t('stop.towards', { towards }),
  ]
    .filter(Boolean)
    .join(SEPARATOR);
}

/** The location and code that tell `stop` from others of the same name, as plain text. */
export function describeStop(stop, t) {
  return [describeStopLocation(stop, t), stop.code && t('stop.code', { code: stop.code })]
    .filter(Boolean)
    .join(SEPARATOR);
}

/** The heading of the bays listed with `stop`: a station's own, or a bay's neighbours. */
export function getBaysLabel({ isStation }, t) {
  return t(isStation ? 'stop.siblings.stationBays' : 'stop.siblings.bays');
}
