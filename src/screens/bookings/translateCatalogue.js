import { translateLocality } from '@waslet/core/api/records.js';

/**
 * `catalogue` with the `locality` of its stops and hotels in `language`, as the map shows it. Each keeps the
 * catalogue's spelling as `originalLocality`. `network` is the saved network, or null.
 */
export function translateCatalogue(catalogue, { network, language }) {
  if (!network?.places) return catalogue;
  const translateLocation = (location) => ({
    ...location,
    locality: translateLocality({ network, language }, location.locality, location),
    originalLocality: location.locality,
  });
  const { onDemand, shuttle } = catalogue;
  return {
    ...catalogue,
    onDemand: onDemand && { ...onDemand, stops: onDemand.stops.map(translateLocation) },
    shuttle: shuttle && { ...shuttle, hotels: shuttle.hotels.map(translateLocation) },
  };
}
