import { addListener } from '@reduxjs/toolkit';

import { downloadImage } from '../../api/images';
import { recordRemoved } from '../../api/offlineRecords';
import {
  getPageSource,
  getPrescriptionRecordKey,
  PAGE_FILE_PREFIX,
  PRESCRIPTION_RECORD_PREFIX,
  prescriptionsApi,
} from '../../api/prescriptions';
import {
  selectOfflineRecord,
  selectOfflineRecords,
} from '../../redux/slices/offlineRecordsSlice';
import {
  buildPageSources,
  IN_PROGRESS_STATUSES,
} from '../../utils/prescriptions';

const { getPrescription, listOfflinePrescriptions } =
  prescriptionsApi.endpoints;

// `updatedAt` follows only the status and the pages.
const VERSION_FIELDS = ['updatedAt', 'readyBy', 'validUntil', 'renewalDueAt'];

const getRecordKey = ({ id }) =>
  getPrescriptionRecordKey({ prescriptionId: id });

const selectDetail = (state, summary) =>
  selectOfflineRecord(state, getRecordKey(summary))?.data;

const updateDetails = async (summaries, { dispatch, getState, pause }) => {
  const currentKeys = summaries.map(getRecordKey);
  Object.keys(selectOfflineRecords(getState()))
    .filter(
      key =>
        key.startsWith(PRESCRIPTION_RECORD_PREFIX) &&
        !currentKeys.includes(key),
    )
    .forEach(key => dispatch(recordRemoved(key)));

  for (const summary of summaries) {
    const detail = selectDetail(getState(), summary);
    if (
      VERSION_FIELDS.some(field => detail?.[field] !== summary[field]) ||
      detail.pages.length !== summary.pageCount
    ) {
      const options = { subscribe: false, forceRefetch: true };
      await pause(
        dispatch(
          getPrescription.initiate({ prescriptionId: summary.id }, options),
        ),
      );
    }
  }
};

const updatePageFiles = async (
  summaries,
  { dispatch, extra, getState, pause },
) => {
  const { files } = extra.account;
  const sources = summaries
    .map(summary => selectDetail(getState(), summary))
    .filter(Boolean)
    .flatMap(detail => buildPageSources(detail, getPageSource))
    .flatMap(page => [page.thumbnail, page.full]);
  const expectedNames = new Set(sources.map(source => source.fileName));
  const storedNames = new Set(await pause(files.getAllNames()));

  for (const name of storedNames) {
    if (name.startsWith(PAGE_FILE_PREFIX) && !expectedNames.has(name)) {
      await pause(files.remove(name));
    }
  }
  for (const source of sources.filter(
    ({ fileName }) => !storedNames.has(fileName),
  )) {
    const { data } = await pause(dispatch(downloadImage(source)));
    if (data) {
      await pause(files.write(source.fileName, data));
    }
  }
};

/** Keeps the stored and in-progress prescriptions, with their pages, on the phone. */
export const syncPrescriptions = () => dispatch => {
  const removeListener = dispatch(
    addListener({
      matcher: listOfflinePrescriptions.matchFulfilled,
      effect: async ({ payload: summaries }, listener) => {
        // `pause` throws in a cancelled run, so an outdated list or an ended session writes nothing.
        listener.cancelActiveListeners();
        await updateDetails(summaries, listener);
        await updatePageFiles(summaries, listener);
      },
    }),
  );
  const status = ['stored', ...IN_PROGRESS_STATUSES].join(',');
  const subscription = dispatch(listOfflinePrescriptions.initiate({ status }));

  return () => {
    removeListener({ cancelActive: true });
    subscription.unsubscribe();
  };
};
