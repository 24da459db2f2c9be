const { existsSync } = require('node:fs');
const { join } = require('node:path');
const { createMetroConfig } = require('./metro.shared.cjs');

if (!existsSync(join(__dirname, 'assets/region/index.js'))) {
  console.error('No region is built. Run `npm run region -- --osm FILE` with an OpenStreetMap extract (.osm.pbf).');
  process.exit(1);
}

module.exports = createMetroConfig(__dirname);
