import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { measureLine } from '../geo/line.js';
import { getTestPoint } from '../testing/feedBuilder.js';
import { buildStreetGraph } from './buildStreetGraph.js';
import { loadStreetGraph } from './loadStreetGraph.js';
import { buildOsm, buildStreets } from './testing/osmBuilder.js';
import { locatePoint, measureWalk, traceWalk } from './walks.js';

const U_SHAPED_STREET = '0,0 0,300 200,300 200,0';
const COASTLINE = { natural: 'coastline' };
const BUS_STOP = { highway: 'bus_stop' };

function findWalk(streets, fromPosition, toPosition, { stepFree = false, maxMetres = 5000 } = {}) {
  const [from, to] = [fromPosition, toPosition].map((position) =>
    locatePoint(streets, getTestPoint(...position), { maxMetres: 150, stepFree }),
  );
  const metres = measureWalk(streets, from, to, { maxMetres, stepFree });
  return { metres, points: metres === Infinity ? null : traceWalk(streets, from, to, { metres, stepFree }) };
}

function getMetres(...parameters) {
  return Math.round(findWalk(...parameters).metres);
}

describe('length', () => {
  test('a walk follows the streets', () => {
    assert.equal(getMetres(buildStreets([U_SHAPED_STREET]), [0, 0], [200, 0]), 800);
  });

  test('a walk includes the distance to the nearest position on an edge', () => {
    assert.equal(getMetres(buildStreets(['0,0 1000,0']), [400, 20], [600, -10]), 230);
  });

  test('a walk longer than maxMetres measures Infinity', () => {
    assert.equal(getMetres(buildStreets([U_SHAPED_STREET]), [0, 0], [200, 0], { maxMetres: 799 }), Infinity);
  });

  test('without street data a walk is 1.3 times the straight line', () => {
    assert.equal(getMetres(null, [0, 0], [100, 0]), 130);
  });

  test('outside the street data a walk is 1.3 times the straight line', () => {
    assert.equal(getMetres(buildStreets(['0,0 100,0']), [100, 0], [1100, 0]), 1300);
  });

  test('adjacent points set back from the street do not detour to it', () => {
    assert.equal(getMetres(buildStreets(['0,0 1000,0']), [500, 60], [510, 60]), 13);
  });

  test('the traced line has the measured length, which is the same in both directions', () => {
    const streets = buildStreets([U_SHAPED_STREET, '0,0 100,-50 200,0 400,0', '400,0 500,0 500,100 400,100 400,0']);
    const position = fc.tuple(fc.integer({ min: 0, max: 500 }), fc.integer({ min: -50, max: 150 }));
    const property = fc.property(position, position, (from, to) => {
      const { metres, points } = findWalk(streets, from, to);
      fc.pre(points.length > 2);
      assert.ok(Math.abs(measureLine(points).lengthMetres - metres) < 0.1);
      assert.ok(Math.abs(findWalk(streets, to, from).metres - metres) < 0.001);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('access', () => {
  const stairs = [U_SHAPED_STREET, ['0,0 200,0', { highway: 'steps' }]];

  test('a walk takes steps', () => {
    assert.equal(getMetres(buildStreets(stairs), [0, 0], [200, 0]), 200);
  });

  test('a step-free walk avoids steps', () => {
    assert.equal(getMetres(buildStreets(stairs), [0, 0], [200, 0], { stepFree: true }), 800);
  });

  test('a private gate blocks its way', () => {
    const nodeTags = { '100,0': { barrier: 'gate', access: 'private' } };
    assert.equal(getMetres(buildStreets([U_SHAPED_STREET, '0,0 100,0 200,0'], { nodeTags }), [0, 0], [200, 0]), 800);
  });

  test('a point does not snap to a disconnected fragment', () => {
    assert.equal(getMetres(buildStreets(['0,0 1000,0', '100,30 120,30']), [110, 30], [500, 0]), 420);
  });
});

describe('water', () => {
  const shores = [
    ['-1000,50 2000,50', COASTLINE],
    ['-1000,90 2000,90', COASTLINE],
  ];

  test('a ferry route is not walked', () => {
    const streets = buildStreets(['0,0 1000,0', '0,300 1000,300', ['0,0 0,300', { route: 'ferry', foot: 'yes' }]]);
    assert.equal(getMetres(streets, [0, 0], [0, 300]), Infinity);
  });

  test('a point snaps to its own shore even when a street across the water is nearer', () => {
    const streets = buildStreets(['0,-60 1000,-60', '0,100 1000,100', ...shores]);
    assert.equal(getMetres(streets, [100, 40], [500, -60]), 500);
  });

  test('a straight-line estimate does not cross a coastline', () => {
    assert.equal(getMetres(buildStreets(['0,0 1000,0', ...shores]), [0, 0], [0, 400]), Infinity);
  });
});

describe('map conventions', () => {
  const approaches = ['-100,0 0,0', '300,400 400,400'];
  const outline = '0,0 300,0 300,400 0,400 0,0';
  const square = { highway: 'pedestrian', area: 'yes' };

  function buildDualCarriageway(highway) {
    const tags = { highway, oneway: 'yes', name: 'Triq ix-Xatt' };
    const ways = [
      ['0,0 1000,0 1000,12', tags],
      ['1000,12 0,12', tags],
    ];
    return buildStreets(ways, { nodeTags: { '500,-3': BUS_STOP } });
  }

  test('a square is crossed diagonally', () => {
    assert.equal(getMetres(buildStreets([...approaches, [outline, square]]), [-100, 0], [400, 400]), 700);
  });

  test('a walk stays inside a concave square', () => {
    const streets = buildStreets([...approaches, ['0,0 300,0 300,400 290,400 290,10 0,10 0,0', square]]);
    assert.equal(getMetres(streets, [-100, 0], [400, 400]), 900);
  });

  test('the outline of a multipolygon square is walkable', () => {
    const relations = [
      { id: 1, tags: { type: 'multipolygon', ...square }, members: [{ type: 'way', ref: 2, role: 'outer' }] },
    ];
    assert.equal(getMetres(buildStreets([...approaches, [outline, {}]], { relations }), [-100, 0], [400, 400]), 900);
  });

  test('a separately mapped pavement joins its road at a bus stop', () => {
    const ways = ['0,0 1000,0', ['0,-10 1000,-10 1000,0', { highway: 'footway' }]];
    assert.equal(getMetres(buildStreets(ways, { nodeTags: { '500,-8': BUS_STOP } }), [400, -10], [600, 0]), 210);
  });

  test('a town dual carriageway is crossed at a bus stop', () => {
    assert.equal(getMetres(buildDualCarriageway('secondary'), [400, 0], [600, 12]), 212);
  });

  test('a trunk dual carriageway is crossed only where the map joins it', () => {
    assert.equal(getMetres(buildDualCarriageway('trunk'), [400, 0], [600, 12]), 1012);
  });
});

describe('stored graph', () => {
  test('a way is split where the extract lacks a node', () => {
    const osm = buildOsm(['0,0 400,0 500,0 600,0 1000,0']);
    osm.nodes.delete('500,0');
    assert.equal(getMetres(loadStreetGraph(buildStreetGraph(osm)), [0, 0], [1000, 0]), Infinity);
  });

  test('an extract without streets gives estimates', () => {
    assert.equal(getMetres(buildStreets([]), [0, 0], [100, 0]), 130);
  });

  test('another format version is rejected', () => {
    assert.throws(() => loadStreetGraph(Uint8Array.of(8, 99)), /format version 99/);
  });

  test('truncated bytes are rejected', () => {
    const bytes = buildStreetGraph(buildOsm([U_SHAPED_STREET]));
    assert.throws(() => loadStreetGraph(bytes.subarray(0, bytes.length - 2)), /truncated/);
  });
});
