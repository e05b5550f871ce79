/** RTK Query keeps the last data after an error; after a 404 that data no longer exists. */
export const getQueryData = query =>
  query.error?.status === 404 ? undefined : query.currentData;
