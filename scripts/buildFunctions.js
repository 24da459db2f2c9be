// `npm run build:functions [-- --region DIRECTORY]` makes functions/ deployable.
import path from 'node:path';
import { parseArgs } from 'node:util';
import { buildFunctions } from './functions/buildFunctions.js';
import { RELEASE_REGION_DIRECTORY, resolveProjectPath } from './region/paths.js';

try {
  const { region } = parseArgs({ options: { region: { type: 'string', default: RELEASE_REGION_DIRECTORY } } }).values;
  await buildFunctions({
    regionDirectory: path.resolve(region),
    outputDirectory: resolveProjectPath('functions/dist'),
  });
  console.log('Built functions/dist.');
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
