import { useState } from 'react';

import useAdapters from './useAdapters';

/** Returns `existingId`, or one new id for the life of the component, so that a retry creates no second record. */
const useRecordId = existingId => {
  const { ids } = useAdapters();
  const [recordId] = useState(() => existingId ?? ids.createUuid());
  return recordId;
};

export default useRecordId;
