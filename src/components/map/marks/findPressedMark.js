import {
  ALERT_SIGN_OFFSET,
  BAYS_MIN_ZOOM,
  NETWORK_STOPS_MIN_ZOOM,
  VEHICLE_RADIUS,
} from '../../../config/mapStyle/markSizes';
import { TOUCH_TARGET } from '../../../config/theme';
import { projectPoint } from '../camera/mercator';
import { getFeaturePoint } from './features';

const HIT_RADIUS = TOUCH_TARGET / 2;

// Topmost first. Within `opaqueRadius` of its centre, a mark hides the marks of the sources beneath it.
const PRESSABLE_SOURCES = [
  { sourceId: 'vehicle', handlerName: 'onPressVehicle', opaqueRadius: VEHICLE_RADIUS },
  { sourceId: 'alert', handlerName: 'onPressAlert', opaqueRadius: 12, offsetY: -ALERT_SIGN_OFFSET },
  { sourceId: 'stop', handlerName: 'onPressStop' },
  { sourceId: 'networkStop', handlerName: 'onPressStop', minZoom: NETWORK_STOPS_MIN_ZOOM },
];

function isPressable({ kind, isCovered }, zoom) {
  const hiddenKind = zoom < BAYS_MIN_ZOOM ? 'bay' : 'station';
  return kind !== hiddenKind && !isCovered;
}

/**
 * Returns `{ handlerName, id }` of the mark nearest to the pressed `point` within a 44-point target, or null.
 * `sources` maps a source id to an observable collection. Marks that have no handler in `handlers` are ignored.
 */
export function findPressedMark({ sources, handlers, point, zoom }) {
  const press = projectPoint(point, zoom);
  let nearestMark = null;
  let nearestDistance = HIT_RADIUS;

  for (const { sourceId, handlerName, opaqueRadius = 0, offsetY = 0, minZoom = 0 } of PRESSABLE_SOURCES) {
    if (!handlers[handlerName] || zoom < minZoom) continue;
    const topmostFirst = sources[sourceId]
      .get()
      .features.filter(({ properties }) => isPressable(properties, zoom))
      .reverse();
    for (const feature of topmostFirst) {
      const { x, y } = projectPoint(getFeaturePoint(feature), zoom);
      const distance = Math.hypot(x - press.x, y + offsetY - press.y);
      if (distance < nearestDistance) {
        nearestDistance = distance;
        nearestMark = { handlerName, id: feature.properties.id };
      }
    }
    if (nearestDistance <= opaqueRadius) break;
  }
  return nearestMark;
}
