import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

export const resolveProjectPath = (relativePath) => path.join(PROJECT_DIRECTORY, relativePath);

export const RELEASE_REGION_DIRECTORY = resolveProjectPath('assets/region');
export const CACHE_DIRECTORY = resolveProjectPath('.cache/region');
