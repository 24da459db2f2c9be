/** `catalogue` with each stop's and hotel's `locality` translated. The catalogue's spelling stays as `originalLocality`. */
export function translateCatalogue(catalogue, translateLocality) {
  const translateLocation = (location) => ({
    ...location,
    locality: translateLocality(location.locality, location),
    originalLocality: location.locality,
  });
  const { onDemand, shuttle } = catalogue;
  return {
    ...catalogue,
    onDemand: onDemand && { ...onDemand, stops: onDemand.stops.map(translateLocation) },
    shuttle: shuttle && { ...shuttle, hotels: shuttle.hotels.map(translateLocation) },
  };
}
