// Values that the mark layers share with hit testing and the image script. Lengths are in points.

/** Pixels per point of the PNG files in assets/map. */
export const MARK_IMAGE_PIXEL_RATIO = 3;

export const VEHICLE_RADIUS = 17;
export const SELECTED_VEHICLE_RADIUS = 20;

/** A caution sign's centre is this far above its position, so that a stop at that position stays tappable. */
export const ALERT_SIGN_OFFSET = 24;

/** The zoom from which all stops of the network are drawn. */
export const NETWORK_STOPS_MIN_ZOOM = 14;

/** Beneath this zoom the bays of a station would overlap, so one mark stands for them all. */
export const BAYS_MIN_ZOOM = 17;
