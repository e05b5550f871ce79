import { generatedApi } from './generated/endpoints';

const MAX_PAGE_SIZE = 100;

/** Builds the request of a generated endpoint, so that derived endpoints write no URL. */
export const buildRequest = (endpointName, args) => {
  let request;
  // This callback is RTK Query's only public access to an endpoint's definition.
  generatedApi.enhanceEndpoints({
    endpoints: {
      [endpointName]: definition => {
        request = definition.query(args);
      },
    },
  });
  return request;
};

/** Returns the `build.infiniteQuery` options that page through a generated list endpoint. */
export const createPagedQuery = endpointName => ({
  infiniteQueryOptions: {
    initialPageParam: '',
    getNextPageParam: lastPage => lastPage.nextCursor,
  },
  query: ({ queryArg, pageParam }) =>
    buildRequest(endpointName, { ...queryArg, cursor: pageParam || undefined }),
});

/** Returns a `queryFn` that follows the cursors of a generated list endpoint and resolves all items. */
export const createCompleteListQuery =
  (endpointName, limit = MAX_PAGE_SIZE) =>
  async (args, _api, _options, baseQuery) => {
    const items = [];
    let cursor;
    do {
      const { data, error } = await baseQuery(
        buildRequest(endpointName, { ...args, cursor, limit }),
      );
      if (error) {
        return { error };
      }
      items.push(...data.items);
      cursor = data.nextCursor;
    } while (cursor);
    return { data: items };
  };
