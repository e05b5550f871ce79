import { useState } from 'react';

import useAdapters from './useAdapters';

/** Returns `[requestId, renewRequestId]`. Renew it only after a success, so that a retry repeats it. */
const useRequestId = () => {
  const { ids } = useAdapters();
  const [requestId, setRequestId] = useState(() => ids.createUuid());

  return [requestId, () => setRequestId(ids.createUuid())];
};

export default useRequestId;
