import { saveDoseLog } from '../../api/healthRecords';
import { getErrorCode } from '../../utils/errors';
import { storeServerDoseLogs } from '../offline/doseLogs';
import { healthRecordHandler } from './healthRecordHandler';

export const doseLogHandler = {
  // A log must follow the creation of its treatment.
  getQueueName: healthRecordHandler.getQueueName,

  send: async (log, { callEndpoint, dispatch }) => {
    try {
      const serverLog = await callEndpoint(saveDoseLog, { body: log });
      dispatch(storeServerDoseLogs([serverLog]));
    } catch (error) {
      // `not_found`: the treatment was deleted, and its logs with it.
      if (getErrorCode(error) !== 'not_found') {
        throw error;
      }
    }
  },
};
