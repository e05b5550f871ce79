import {
  activeEntryChanged,
  entryUpdated,
  selectOutboxEntries,
} from '../../redux/slices/outboxSlice';
import { removeEntry, selectEntry } from './entries';
import { OUTBOX_HANDLERS } from './handlers';
import { getProfileQueueName } from './profileHandler';

const RETRY_DELAYS_MS = [1_000, 2_000, 4_000];
// Covers an outage whose end neither NetInfo nor the socket reports.
const IDLE_RETRY_DELAY_MS = 120_000;
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

const isPermanentError = ({ status }) =>
  status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);

const getQueueName = entry =>
  OUTBOX_HANDLERS[entry.kind].getQueueName(entry.payload);

/** Creates the runner that sends the account's outbox, one entry at a time. */
export const createOutboxRunner =
  files =>
  (dispatch, getState, { adapters }) => {
    const failedQueueNames = new Set();
    let isRunning = false;
    let isStopped = false;
    let retryCount = 0;
    let retryTimer;

    const canSend = entry =>
      !entry.error &&
      !failedQueueNames.has(getQueueName(entry)) &&
      !failedQueueNames.has(getProfileQueueName(entry.payload));

    const findNextEntry = () =>
      isStopped ? undefined : selectOutboxEntries(getState()).find(canSend);

    const sendEntry = async entry => {
      const callEndpoint = async (endpoint, args) => {
        // Checked before each request, so that none goes out under the next user's token.
        if (isStopped || !selectEntry(getState(), entry.id)) {
          throw new Error(`Outbox entry ${entry.id} was cancelled.`);
        }
        return dispatch(endpoint.initiate(args, { track: false })).unwrap();
      };

      dispatch(activeEntryChanged(entry.id));
      try {
        const context = { adapters, callEndpoint, dispatch, files };
        await OUTBOX_HANDLERS[entry.kind].send(entry.payload, context);
        await dispatch(removeEntry(entry.id));
      } catch (error) {
        if (isPermanentError(error)) {
          dispatch(entryUpdated({ id: entry.id, error }));
        } else {
          failedQueueNames.add(getQueueName(entry));
        }
      }
      dispatch(activeEntryChanged(null));
    };

    const sendEntries = async () => {
      clearTimeout(retryTimer);
      failedQueueNames.clear();
      if (isRunning) {
        return;
      }

      isRunning = true;
      for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
        await sendEntry(entry);
      }
      isRunning = false;

      if (failedQueueNames.size > 0 && !isStopped) {
        retryTimer = setTimeout(
          sendEntries,
          RETRY_DELAYS_MS[retryCount] ?? IDLE_RETRY_DELAY_MS,
        );
        retryCount += 1;
      }
    };

    return {
      run: () => {
        retryCount = 0;
        sendEntries();
      },
      stop: () => {
        isStopped = true;
        clearTimeout(retryTimer);
      },
    };
  };
