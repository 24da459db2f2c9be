import { utimesSync } from 'node:fs';
import path from 'node:path';
import { watch } from 'chokidar';
import { ROOT_DIRECTORY } from '../paths.js';

const DEBOUNCE_MS = 500;
const IGNORED_PATHS = /node_modules|[/\\]testing([/\\]|$)|\.test\.js$/;

/** The emulator watches only dev/functions, so a change to the code that its entry imports touches that entry. */
export function watchFunctionSources() {
  const touchEntry = () => utimesSync(path.join(ROOT_DIRECTORY, 'dev/functions/index.js'), new Date(), new Date());
  const isIgnored = (filePath) => IGNORED_PATHS.test(path.relative(ROOT_DIRECTORY, filePath));
  const directories = ['core', 'functions/src'].map((directory) => path.join(ROOT_DIRECTORY, directory));
  let timer;
  watch(directories, { ignored: isIgnored, ignoreInitial: true }).on('all', () => {
    clearTimeout(timer);
    timer = setTimeout(touchEntry, DEBOUNCE_MS);
  });
}
