import { generatedApi } from './generated/endpoints';
import { IMAGE_TIMEOUT_MS } from './images';
import { createRecordWriter } from './offlineRecords';
import { createCompleteListQuery, createPagedQuery } from './requests';

export const OFFLINE_PRESCRIPTIONS_RECORD_KEY = 'prescriptions';
export const PRESCRIPTION_RECORD_PREFIX = 'prescription.';
export const PAGE_FILE_PREFIX = 'page.';

export const getPrescriptionRecordKey = ({ prescriptionId }) =>
  PRESCRIPTION_RECORD_PREFIX + prescriptionId;

export const getPageSource = ({ prescriptionId, pageId, size }) => ({
  fileName: `${PAGE_FILE_PREFIX}${pageId}.${size}`,
  endpointName: 'getPrescriptionPage',
  args: { prescriptionId, pageId, size },
});

export const getDetailTags = ({ prescriptionId }) => [
  { type: 'Prescription', id: prescriptionId },
];

export const getChangeTags = args => [
  ...getDetailTags(args),
  'PrescriptionList',
];

export const prescriptionEventTags = {
  'prescription:status': getChangeTags,
  'prescription:deleted': getChangeTags,
};

// Tags are invalidated after an error too, so that a 409 reveals the current status.
export const invalidatesTags = (_result, _error, args) => getChangeTags(args);

export const prescriptionsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getPrescription: {
        providesTags: (_result, _error, args) => [
          ...getDetailTags(args),
          'Pharmacy',
        ],
        onQueryStarted: createRecordWriter(getPrescriptionRecordKey),
      },
      uploadPrescriptionPage: { extraOptions: { timeoutMs: IMAGE_TIMEOUT_MS } },
      sendPrescription: { invalidatesTags },
      cancelPrescription: { invalidatesTags },
      deletePrescription: { invalidatesTags },
      repeatPrescription: { invalidatesTags },
      setPrescriptionRenewal: { invalidatesTags },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listOfflinePrescriptions: build.query({
        queryFn: createCompleteListQuery('listPrescriptions'),
        providesTags: ['PrescriptionList'],
        onQueryStarted: createRecordWriter(
          () => OFFLINE_PRESCRIPTIONS_RECORD_KEY,
        ),
      }),
      pagePrescriptions: build.infiniteQuery({
        ...createPagedQuery('listPrescriptions'),
        providesTags: ['PrescriptionList'],
      }),
    }),
  });

export const {
  useCancelPrescriptionMutation,
  useDeletePrescriptionMutation,
  useGetPreparationTimeQuery,
  useGetPrescriptionQuery,
  usePagePrescriptionsInfiniteQuery,
  useRepeatPrescriptionMutation,
  useSetPrescriptionRenewalMutation,
} = prescriptionsApi;
