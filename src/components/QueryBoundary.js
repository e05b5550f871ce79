import { getErrorCode } from '../utils/errors';
import QueryFallback from './QueryFallback';

/**
 * Renders `children(data)` once `query` has data. A failed refetch keeps the
 * cached data on screen, unless the server says that the record is gone.
 */
const QueryBoundary = ({ query, skeleton, children }) => {
  if (
    query.currentData === undefined ||
    getErrorCode(query.error) === 'not_found'
  ) {
    return <QueryFallback query={query} skeleton={skeleton} />;
  }

  return children(query.currentData);
};

export default QueryBoundary;
