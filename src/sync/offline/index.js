import { syncHealthRecords } from './healthRecords';
import { syncCodes } from './codes';
import { syncDoseLogs } from './doseLogs';
import { syncPrescriptions } from './prescriptions';
import { syncThreads } from './threads';

/**
 * Thunks that keep offline records current while a patient is signed in, whichever screen is open.
 * Each returns its stop function.
 */
export const OFFLINE_SYNCS = [
  syncCodes,
  syncDoseLogs,
  syncHealthRecords,
  syncPrescriptions,
  syncThreads,
];
