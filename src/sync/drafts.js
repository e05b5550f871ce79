import { prescriptionsApi } from '../api/prescriptions';
import { selectDraft } from '../redux/selectors/drafts';
import { selectScanPages } from '../redux/slices/scanSlice';
import { enqueueEntry, removeEntry, retryEntry } from './outbox/entries';
import { DRAFT_FILE_PREFIX } from './outbox/files';

/**
 * Encrypts the pages under review and queues their upload.
 * `pharmacy` is `{ id, name }`, or null to store the prescription without sending it.
 */
export const saveDraft =
  ({ prescriptionId, profileId, title, note, pharmacy }) =>
  async (dispatch, getState, { account, adapters }) => {
    const pageFileNames = [];
    for (const [index, page] of selectScanPages(getState()).entries()) {
      const fileName = `${DRAFT_FILE_PREFIX}${prescriptionId}.${index + 1}`;
      await account.files.write(
        fileName,
        await adapters.temporaryFiles.readBytes(page.uri),
      );
      pageFileNames.push(fileName);
    }

    if (!selectDraft(getState(), prescriptionId)) {
      dispatch(
        enqueueEntry('scan', {
          prescriptionId,
          profileId,
          title,
          note,
          pharmacy,
          pageFileNames,
        }),
      );
    }
  };

export const deleteDraft =
  ({ entryId, prescriptionId }) =>
  async dispatch => {
    await dispatch(removeEntry(entryId));
    dispatch(enqueueEntry('scanDeletion', { prescriptionId }));
  };

/** Sends the scan under review (origin 'scan'), a rejected draft ('draft') or a stored prescription ('stored'). */
export const submitToPharmacy =
  (submission, { id, name }) =>
  async dispatch => {
    const { origin, entryId, prescriptionId, pageCount } = submission;
    const pharmacy = { id, name };

    if (origin === 'scan') {
      await dispatch(saveDraft({ ...submission, pharmacy }));
    } else if (origin === 'draft') {
      dispatch(retryEntry(entryId, { pharmacy }));
    } else {
      const args = { prescriptionId, body: { pharmacyId: id, pageCount } };
      await dispatch(
        prescriptionsApi.endpoints.sendPrescription.initiate(args),
      ).unwrap();
    }
  };
