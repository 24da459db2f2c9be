const { join } = require('node:path');
const { createMetroConfig } = require('../../metro.shared.cjs');

// Expo watches only the workspaces by default, and the app's source is in the root package.
module.exports = { ...createMetroConfig(__dirname), watchFolders: [join(__dirname, '../..')] };
