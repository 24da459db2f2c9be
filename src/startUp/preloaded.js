/**
 * What `preloadHome` has ready for the first render: the rider's GeolocationCoordinates, and a maplibre-gl map until a
 * MapView takes it. Both stay null on a phone.
 */
export const preloaded = { coordinates: null, map: null };
