import { generatedApi } from './generated/endpoints';
import { createPagedQuery } from './requests';

export const { usePagePharmaciesInfiniteQuery } = generatedApi.injectEndpoints({
  endpoints: build => ({
    pagePharmacies: build.infiniteQuery({
      ...createPagedQuery('searchPharmacies'),
      providesTags: ['Pharmacy'],
    }),
  }),
});
