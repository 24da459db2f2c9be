// Child process of releaseInstance.js. Serves one export of a built functions bundle and sends its port to the parent.
// It replies to any message with its resource usage.
import { pathToFileURL } from 'node:url';
import { createFunctionServer } from './functionServer.js';

const entryPath = process.argv[2];
const server = createFunctionServer((await import(pathToFileURL(entryPath)))[process.env.FUNCTION_TARGET]);
server.listen(0, '127.0.0.1', () => process.send(server.address().port));
process.on('message', () => process.send(process.resourceUsage()));
process.on('disconnect', () => process.exit());
