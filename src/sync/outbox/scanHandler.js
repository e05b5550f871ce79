import { getChangeTags, prescriptionsApi } from '../../api/prescriptions';

const { endpoints, util } = prescriptionsApi;

const uploadPage = async (
  { prescriptionId, order, fileName },
  { adapters, callEndpoint, files },
) => {
  const body = new FormData();
  body.append('order', String(order));
  adapters.uploads.appendJpeg(body, 'file', await files.read(fileName));
  await callEndpoint(endpoints.uploadPrescriptionPage, {
    prescriptionId,
    body,
  });
};

const getQueueName = ({ prescriptionId }) => `prescription:${prescriptionId}`;

export const scanHandler = {
  getQueueName,

  getFileNames: ({ pageFileNames }) => pageFileNames,

  send: async (draft, context) => {
    const { prescriptionId, profileId, title, note, pharmacy, pageFileNames } =
      draft;
    const { callEndpoint, dispatch } = context;

    // A repeated creation returns the existing prescription, which tells where to resume.
    const prescription = await callEndpoint(endpoints.createPrescription, {
      body: { id: prescriptionId, profileId, title, note },
    });
    for (const [index, fileName] of pageFileNames.entries()) {
      const order = index + 1;
      if (!prescription.pages.some(page => page.order === order)) {
        await uploadPage({ prescriptionId, order, fileName }, context);
      }
    }
    if (pharmacy && prescription.status === 'stored') {
      await callEndpoint(endpoints.sendPrescription, {
        prescriptionId,
        body: { pharmacyId: pharmacy.id, pageCount: pageFileNames.length },
      });
    } else {
      dispatch(util.invalidateTags(getChangeTags({ prescriptionId })));
    }
  },
};

/** Deletes what an interrupted upload left on the server. */
export const scanDeletionHandler = {
  getQueueName,

  send: async ({ prescriptionId }, { callEndpoint }) => {
    try {
      await callEndpoint(endpoints.deletePrescription, { prescriptionId });
    } catch (error) {
      // 404: the upload never began. 409: it was sent already, and the list now shows it.
      if (error.status !== 404 && error.status !== 409) {
        throw error;
      }
    }
  },
};
