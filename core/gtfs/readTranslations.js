import { getPrimaryLanguage, getRecordKey, getValueKey } from '../timetable/translations.js';
import { readTable } from './archive.js';
import { compareText, getOrCreate } from './collections.js';

const TRANSLATED_FIELDS = ['stop_name', 'route_short_name', 'route_long_name', 'trip_headsign', 'stop_headsign'];

function listKeys(row) {
  // The format that preceded the standard table, still exported by some tools, translates a text in any field.
  const legacyValue = row.getText('trans_id');
  if (legacyValue) return TRANSLATED_FIELDS.map((field) => getValueKey(field, legacyValue));

  const field = row.getText('field_name');
  if (!TRANSLATED_FIELDS.includes(field)) return [];
  const recordId = row.getText('record_id');
  if (!recordId) return [getValueKey(field, row.getText('field_value'))];
  return [getRecordKey(field, recordId, field === 'stop_headsign' ? row.parseNumber('record_sub_id') : null)];
}

function sortEntries(map) {
  return [...map].sort(([firstKey], [secondKey]) => compareText(firstKey, secondKey));
}

/** Returns `[[language, [[key, translation]]]]` for the fields that riders see. */
export function readTranslations(archive) {
  const dictionaryByLanguage = new Map();
  readTable(archive, 'translations.txt', ['translation'], (row) => {
    const language = getPrimaryLanguage(row.getText('lang') || row.getRequiredText('language'));
    const translation = row.getText('translation');
    if (!translation) return;
    for (const key of listKeys(row)) getOrCreate(dictionaryByLanguage, language, () => new Map()).set(key, translation);
  });
  return sortEntries(dictionaryByLanguage).map(([language, dictionary]) => [language, sortEntries(dictionary)]);
}
