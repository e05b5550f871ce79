import { generatedApi } from './generated/endpoints';
import { createRecordWriter } from './offlineRecords';
import { buildRequest, createPagedQuery } from './requests';

export const FAVOURITE_RECORD_KEY = 'favouritePharmacy';

export const pharmacyEventTags = {
  'favourite:updated': () => ['Home'],
  'pharmacy:updated': () => ['Pharmacy'],
};

export const getDirectoryRoom = pharmacyId => `directory:${pharmacyId}`;

/** Refetches every subscribed response that holds a pharmacy. */
export const invalidatePharmacies = () =>
  generatedApi.util.invalidateTags(['Pharmacy']);

const zipPins = ({ ids, lats, lngs, offersApp }) =>
  ids.map((id, index) => ({
    id,
    lat: lats[index],
    lng: lngs[index],
    offersApp: offersApp[index],
  }));

export const {
  useClearFavouritePharmacyMutation,
  useDeleteOpeningExceptionMutation,
  useGetFavouriteDetailQuery,
  useGetPharmacyQuery,
  useGetStaffPharmacyQuery,
  useListPharmacyPinsQuery,
  usePagePharmaciesInfiniteQuery,
  useSaveOpeningExceptionMutation,
  useSetFavouritePharmacyMutation,
  useUpdateStaffPharmacyMutation,
} = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getPharmacy: { providesTags: ['Pharmacy'] },
      listPharmacyPins: {
        providesTags: ['Pharmacy'],
        transformResponse: zipPins,
      },
      setFavouritePharmacy: { invalidatesTags: ['Home'] },
      clearFavouritePharmacy: { invalidatesTags: ['Home'] },
      getStaffPharmacy: { providesTags: ['Pharmacy'] },
      updateStaffPharmacy: { invalidatesTags: ['Pharmacy'] },
      saveOpeningException: { invalidatesTags: ['Pharmacy'] },
      deleteOpeningException: { invalidatesTags: ['Pharmacy'] },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      getFavouriteDetail: build.query({
        query: args => buildRequest('getPharmacy', args),
        providesTags: ['Pharmacy'],
        onQueryStarted: createRecordWriter(() => FAVOURITE_RECORD_KEY),
      }),
      pagePharmacies: build.infiniteQuery({
        ...createPagedQuery('searchPharmacies'),
        providesTags: ['Pharmacy'],
      }),
    }),
  });
