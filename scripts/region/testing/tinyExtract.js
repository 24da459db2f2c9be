import { writeFileAtomically } from '../files.js';
import { encodeOsmPbf } from './encodeOsmPbf.js';
import { createOsmFixture, createSquare, parseLine } from './osmFixture.js';

/** An invented island town, 600 m across, at the centre of Valletta. */
export function createTinyFixture() {
  const fixture = createOsmFixture();
  fixture.addWay(createSquare([0, 0], 300), { natural: 'coastline' });
  fixture.addNode([10, 10], { place: 'town', name: 'Ħal Żgħir', 'name:en': 'Little Town' });
  fixture.addNode([60, -20], { tourism: 'hotel', name: 'Harbour Hotel' });
  fixture.addWay(parseLine('-250,0 0,0 250,0'), {
    highway: 'primary',
    name: 'Triq il-Kbira',
    'name:en': 'Main Street',
  });
  fixture.addWay(parseLine('0,-250 0,0 0,250'), { highway: 'residential', name: 'Triq is-Salib' });
  fixture.addWay(createSquare([-100, 100], 60), { leisure: 'park' });
  fixture.addRelation(
    { outer: [createSquare([100, 100], 50)], inner: [createSquare([100, 100], 20)] },
    { type: 'multipolygon', building: 'yes' },
  );
  return fixture;
}

export function writeTinyExtract(osmPath) {
  return writeFileAtomically(osmPath, encodeOsmPbf(createTinyFixture().osm));
}
