import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { promisify } from 'node:util';
import { readOperatorData } from '../../functions/src/bookings/operatorData.js';
import { ROOT_DIRECTORY } from '../paths.js';
import { createMoneyFixture, OPERATOR_DATA } from './testing/moneyFixture.js';

const HOTEL_COUNT = 600;
const hotelRows = Array.from({ length: HOTEL_COUNT }, (_, index) => `a/${index};Hotel ${index};35,9;14,5;a`);
const CSV_BY_FLAG = {
  hotels: ['Hotels 2027', 'ID;Name;Lat;Lon;Zone', ...hotelRows].join('\r\n'),
  fares: 'Terminal;Zone;Fare\r\nAirport;A;€ 8,50\r\n',
  terminals: 'Terminal;Name;Lat;Lon\r\nAirport;Luqa;35,85;14,49\r\n',
  'on-demand': 'Seat price;Seats per bus;Slot minutes;Opens at;Closes at\r\n3,50 €;16;20;6:00;23:00\r\n',
  'premium-stops': 'Stop ID\r\nB\r\nC\r\n',
};

function runScript(t, projectId, csvByFlag) {
  const directory = mkdtempSync(join(tmpdir(), 'operator-data-'));
  t.after(() => rmSync(directory, { recursive: true }));
  const args = [join(ROOT_DIRECTORY, 'scripts/operatorData.js'), '--project', projectId];
  for (const [flag, csv] of Object.entries(csvByFlag)) {
    writeFileSync(join(directory, `${flag}.csv`), csv);
    args.push(`--${flag}`, `${flag}.csv`);
  }
  return promisify(execFile)(process.execPath, args, { cwd: directory });
}

describe('npm run operator-data', { concurrency: 2 }, () => {
  test('replaces all of the previous data', async (t) => {
    const { projectId, database } = await createMoneyFixture(t);
    await runScript(t, projectId, CSV_BY_FLAG);
    const { onDemand, shuttle } = await readOperatorData(database);
    assert.deepEqual([onDemand.stopIds, onDemand.seatPriceCents], [['B', 'C'], 350]);
    assert.deepEqual(shuttle.fares, [{ terminal: 'airport', zone: 'A', baseCents: 850 }]);
    assert.equal(shuttle.hotels.length, HOTEL_COUNT);
  });

  test('names the line of a stop that is not in the timetable, and changes nothing', async (t) => {
    const { projectId, database } = await createMoneyFixture(t);
    await assert.rejects(runScript(t, projectId, { ...CSV_BY_FLAG, 'premium-stops': 'stop_id\nB\nunknown\n' }), {
      code: 1,
      stderr: /premium-stops\.csv, line 3, column stop_id/,
    });
    assert.deepEqual(await readOperatorData(database), OPERATOR_DATA);
  });
});
