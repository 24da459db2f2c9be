/** "80 m", "1.2 km" or "14 km". */
export function formatDistance(metres, t) {
  const roundedMetres = Math.max(10, Math.round(metres / 10) * 10);
  if (roundedMetres < 1000) return t('map.metres', { metres: roundedMetres });
  const kilometres = roundedMetres / 1000;
  return t('map.kilometres', { kilometres: Number(kilometres.toFixed(kilometres < 10 ? 1 : 0)) });
}
