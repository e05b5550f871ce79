import { generatedApi } from './generated/endpoints';
import { createRecordWriter } from './offlineRecords';
import {
  buildRequest,
  createCompleteListQuery,
  createPagedQuery,
} from './requests';

export const FAVOURITE_RECORD_KEY = 'favouritePharmacy';
const MAX_PIN_PAGE_SIZE = 1000;

export const pharmacyEventTags = {
  'favourite:updated': () => ['Home'],
  'pharmacy:updated': () => ['Pharmacy'],
};

export const getDirectoryRoom = pharmacyId => `directory:${pharmacyId}`;

/** Refetches every subscribed response that holds a pharmacy. */
export const invalidatePharmacies = () =>
  generatedApi.util.invalidateTags(['Pharmacy']);

const fetchEveryPin = createCompleteListQuery(
  'listPharmacyPins',
  MAX_PIN_PAGE_SIZE,
);

/** Resolves the first page of pins, which samples the area, or with `needsEveryPin` all pages as one. */
const fetchAreaPins = async (
  { needsEveryPin, ...args },
  api,
  options,
  baseQuery,
) => {
  if (!needsEveryPin) {
    return baseQuery(buildRequest('listPharmacyPins', args));
  }
  const { data, error } = await fetchEveryPin(args, api, options, baseQuery);
  return error ? { error } : { data: { items: data, nextCursor: null } };
};

export const {
  useClearFavouritePharmacyMutation,
  useDeleteOpeningExceptionMutation,
  useGetAreaPinsQuery,
  useGetFavouriteDetailQuery,
  useGetPharmacyQuery,
  useGetStaffPharmacyQuery,
  usePagePharmaciesInfiniteQuery,
  useSaveOpeningExceptionMutation,
  useSetFavouritePharmacyMutation,
  useUpdateStaffPharmacyMutation,
} = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getPharmacy: { providesTags: ['Pharmacy'] },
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
      getAreaPins: build.query({
        queryFn: fetchAreaPins,
        providesTags: ['Pharmacy'],
      }),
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
