import { isKnownTimeZone } from '../time/buildTimeZone.js';
import { getPrimaryLanguage } from '../timetable/translations.js';
import { readTable } from './archive.js';
import { indexRecords } from './collections.js';
import { FeedError } from './feedError.js';

/** Returns `{ agencies, timeZoneName, language }`. GTFS requires all agencies of a feed to share one time zone. */
export function readAgencies(archive) {
  const records = [];
  readTable(archive, 'agency.txt', ['agency_timezone'], (row) => {
    const timeZoneName = row.getText('agency_timezone');
    if (!isKnownTimeZone(timeZoneName)) throw row.createValueError('agency_timezone', 'an IANA time zone name');
    records.push({
      id: row.getText('agency_id') || null,
      name: row.getText('agency_name') || null,
      url: row.getText('agency_url') || null,
      phone: row.getText('agency_phone') || null,
      email: row.getText('agency_email') || null,
      language: getPrimaryLanguage(row.getText('agency_lang')) || null,
      timeZoneName,
    });
  });
  if (records.length === 0) throw new FeedError('agency.txt has no rows');

  const { list } = indexRecords(records);
  const agencies = list.map(({ language, timeZoneName, ...agency }) => agency);
  return { agencies, timeZoneName: list[0].timeZoneName, language: list[0].language };
}
