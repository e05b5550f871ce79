import { useEffect, useState } from 'react';

/**
 * Returns a function that requests the next page of an infinite query. RTK Query
 * drops `fetchNextPage` during a refetch and a list reports its end only once,
 * so the request waits until `isFetching` is false.
 */
const useNextPageRequest = ({
  hasNextPage,
  isFetching,
  error,
  fetchNextPage,
}) => {
  const [isRequested, setIsRequested] = useState(false);

  useEffect(() => {
    if (isRequested && !isFetching && !error) {
      setIsRequested(false);
      if (hasNextPage) {
        fetchNextPage();
      }
    }
  }, [isRequested, isFetching, error, hasNextPage, fetchNextPage]);

  const requestNextPage = () => {
    if (hasNextPage) {
      setIsRequested(true);
    }
  };

  return requestNextPage;
};

export default useNextPageRequest;
