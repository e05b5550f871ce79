import { generatedApi } from './generated/endpoints';
import { getChangeTags, getDetailTags } from './prescriptions';
import { createPagedQuery } from './requests';

export const getStaffPageSource = ({ prescriptionId, pageId, size }) => ({
  endpointName: 'getStaffPrescriptionPage',
  args: { prescriptionId, pageId, size },
});

export const {
  useCountStaffPrescriptionsQuery,
  useGetStaffPrescriptionQuery,
  usePageStaffPrescriptionsInfiniteQuery,
  useUpdatePrescriptionStatusMutation,
} = generatedApi
  .enhanceEndpoints({
    endpoints: {
      countStaffPrescriptions: { providesTags: ['PrescriptionList'] },
      getStaffPrescription: {
        providesTags: (_result, _error, args) => getDetailTags(args),
      },
      updatePrescriptionStatus: {
        invalidatesTags: (_result, _error, args) => getChangeTags(args),
      },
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
