// The entry of the worker thread that holds the timetable and computes the replies of `transit`.
import { workerData } from 'node:worker_threads';
import * as logger from 'firebase-functions/logger';
import { getDatabase } from './src/database.js';
import { SYSTEM_CLOCK } from './src/systemClock.js';
import { exposeWorkerFunction } from './src/workerFunction.js';
import { createTransitService } from './src/transit/transitService.js';

exposeWorkerFunction(
  createTransitService({ clock: SYSTEM_CLOCK, database: getDatabase(), logger, settings: workerData }),
);
