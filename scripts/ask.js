// The public API without the emulators: one request path per input line, one JSON answer per output line.
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { answerRequest } from '@waslet/core/api/answerRequest.js';
import { parseDevFlags } from '../dev/flags.js';
import { createStateLoader } from './ask/stateLoader.js';

async function answerInputLines(loadState) {
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    const response = answerRequest(await loadState(), line.trim());
    if (!process.stdout.write(`${JSON.stringify(response)}\n`)) await once(process.stdout, 'drain');
  }
}

function exitWithError(error) {
  console.error(error.message);
  process.exit(1);
}

// A reader such as `head` closes the pipe once it has the lines that it needs.
process.stdout.on('error', (error) => (error.code === 'EPIPE' ? process.exit(0) : exitWithError(error)));

let loadState;
try {
  loadState = await createStateLoader(parseDevFlags(process.argv.slice(2)));
} catch (error) {
  exitWithError(error);
}
await answerInputLines(loadState);
