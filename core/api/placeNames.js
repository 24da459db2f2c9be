import { getPrimaryLanguage } from '../timetable/translations.js';

/** The name of `place` in `language` (a language tag, or undefined), or else the map's own name. */
export function translatePlaceName(place, language) {
  return (language && place.names[getPrimaryLanguage(language)]) ?? place.name;
}
