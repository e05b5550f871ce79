import { CONSENTS_RECORD_KEY, useListAllConsentsQuery } from '../api/sharing';
import useOfflineQuery from './useOfflineQuery';

/** The account's consents. They come from the offline record, which a saved change reaches first. */
const useConsentsQuery = () =>
  useOfflineQuery(
    { ...useListAllConsentsQuery(), currentData: undefined },
    CONSENTS_RECORD_KEY,
  );

export default useConsentsQuery;
