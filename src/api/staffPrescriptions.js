import { generatedApi } from './generated/endpoints';
import { getDetailTags, invalidatesTags } from './prescriptions';
import { createPagedQuery } from './requests';

export const getStaffPageSource = ({ prescriptionId, pageId, size }) => ({
  endpointName: 'getStaffPrescriptionPage',
  args: { prescriptionId, pageId, size },
});

export const {
  useAddPrescriptionNoticeMutation,
  useCountStaffPrescriptionsQuery,
  useGetStaffPrescriptionQuery,
  usePageStaffPrescriptionsInfiniteQuery,
  useSetPrescriptionReadyByMutation,
  useUpdatePrescriptionStatusMutation,
} = generatedApi
  .enhanceEndpoints({
    endpoints: {
      countStaffPrescriptions: { providesTags: ['PrescriptionList'] },
      getStaffPrescription: {
        providesTags: (_result, _error, args) => getDetailTags(args),
      },
      addPrescriptionNotice: { invalidatesTags },
      setPrescriptionReadyBy: { invalidatesTags },
      updatePrescriptionStatus: { invalidatesTags },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      pageStaffPrescriptions: build.infiniteQuery({
        ...createPagedQuery('listStaffPrescriptions'),
        providesTags: ['PrescriptionList'],
      }),
    }),
  });
