import { generatedApi } from './generated/endpoints';
import { createPagedQuery } from './requests';

export const adviceEventTags = { 'advice:updated': () => ['Advice'] };

export const {
  useDeleteAdviceMutation,
  useGetAdviceQuery,
  usePagePharmacyAdviceInfiniteQuery,
  usePageStaffAdviceInfiniteQuery,
  useSaveAdviceMutation,
} = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getAdvice: { providesTags: ['Advice'] },
      saveAdvice: { invalidatesTags: ['Advice'] },
      deleteAdvice: { invalidatesTags: ['Advice'] },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      pagePharmacyAdvice: build.infiniteQuery({
        ...createPagedQuery('listPharmacyAdvice'),
        providesTags: ['Advice'],
      }),
      pageStaffAdvice: build.infiniteQuery({
        ...createPagedQuery('listStaffAdvice'),
        providesTags: ['Advice'],
      }),
    }),
  });
