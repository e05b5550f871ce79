import { nanoid } from 'nanoid';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useGetSharedRecordQuery } from '../../../api/sharing';
import { watchSharedRecord } from '../../../sync/sharedRecords';
import { isInProgress } from '../../../utils/prescriptions';

// Bounds how long revoked data can stay on screen while the socket is down.
const POLLING_INTERVAL_MS = 30_000;

/**
 * The query for what the patient shares, or null unless `prescription` is in progress.
 * Unlike other queries, it has no data after a possible change or a failed refetch.
 */
const useSharedRecordQuery = prescription => {
  const dispatch = useDispatch();
  const prescriptionId = isInProgress(prescription?.status)
    ? prescription.id
    : null;
  // A new `cacheKey` selects an empty cache entry, and the previous entry is dropped.
  const [cacheKey, setCacheKey] = useState(() => nanoid());
  const query = useGetSharedRecordQuery(
    { prescriptionId, cacheKey },
    { skip: !prescriptionId, pollingInterval: POLLING_INTERVAL_MS },
  );

  useEffect(
    () =>
      dispatch(watchSharedRecord(prescriptionId, () => setCacheKey(nanoid()))),
    [dispatch, prescriptionId],
  );

  if (!prescriptionId) {
    return null;
  }
  return query.error ? { ...query, currentData: undefined } : query;
};

export default useSharedRecordQuery;
