import { doseLogHandler } from './doseLogHandler';
import { messageHandler } from './messageHandler';
import { healthRecordHandler } from './healthRecordHandler';
import { profileHandler } from './profileHandler';
import { scanDeletionHandler, scanHandler } from './scanHandler';

/**
 * @typedef {object} OutboxHandler
 * @property {(payload: object) => string} getQueueName Entries of one queue are sent in order.
 * @property {(payload: object, context: OutboxContext) => Promise<void>} send Must be safe to repeat.
 * @property {(payload: object) => string[]} [getFileNames] Encrypted files deleted with the entry.
 *
 * @typedef {object} OutboxContext
 * @property {(endpoint: object, args: object) => Promise<object>} callEndpoint Runs a mutation; rejects with its error.
 * @property {Function} dispatch
 * @property {object} adapters
 * @property {object} files The account's encrypted files.
 */

/** @type {Record<string, OutboxHandler>} */
export const OUTBOX_HANDLERS = {
  doseLog: doseLogHandler,
  message: messageHandler,
  healthRecord: healthRecordHandler,
  profile: profileHandler,
  scan: scanHandler,
  scanDeletion: scanDeletionHandler,
};
