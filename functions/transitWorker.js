// The entry of the worker thread that holds the timetable and computes the replies of `transit`. It reads Firestore
// through the main thread, which has already loaded that library.
import { promisify } from 'node:util';
import { workerData } from 'node:worker_threads';
import * as logger from 'firebase-functions/logger';
import { SYSTEM_CLOCK } from './src/systemClock.js';
import { createTransitService } from './src/transit/transitService.js';
import { connectToMainThread } from './src/workerFunction.js';

const readServedTimetable = promisify(connectToMainThread((request) => getReply(request)));
const getReply = createTransitService({ clock: SYSTEM_CLOCK, logger, settings: workerData, readServedTimetable });
