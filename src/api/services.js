import { generatedApi } from './generated/endpoints';
import { buildRequest, createCompleteListQuery } from './requests';

const TAGS = ['Availability'];
const SERVICE_LIST = {
  providesTags: TAGS,
  transformResponse: page => page.items,
};

export const {
  useDeleteSlotTemplateMutation,
  useGetServiceAvailabilityQuery,
  useGetTemplatePreviewQuery,
  useListAllSlotsQuery,
  useListPharmacyServicesQuery,
  useListStaffServicesQuery,
  useSaveServiceMutation,
  useSaveSlotTemplateMutation,
} = generatedApi
  .enhanceEndpoints({
    endpoints: {
      listPharmacyServices: SERVICE_LIST,
      listStaffServices: SERVICE_LIST,
      getServiceAvailability: { providesTags: TAGS },
      saveService: { invalidatesTags: TAGS },
      saveSlotTemplate: { invalidatesTags: TAGS },
      deleteSlotTemplate: { invalidatesTags: TAGS },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listAllSlots: build.query({
        queryFn: createCompleteListQuery('listServiceSlots'),
        providesTags: TAGS,
      }),
      getTemplatePreview: build.query({
        query: args => buildRequest('previewSlotTemplate', args),
        providesTags: TAGS,
      }),
    }),
  });
