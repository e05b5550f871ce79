import { useEffect, useState } from 'react';

import useAdapters from './useAdapters';

/** Requests `name` on mount, and checks it again on return from the settings. Null until answered. */
const usePermission = name => {
  const { appState, permissions } = useAdapters();
  const [status, setStatus] = useState(null);

  useEffect(() => {
    // A failed native call counts as a denial, so that no screen waits for ever.
    const updateStatus = statusPromise =>
      statusPromise.then(setStatus, () => setStatus('denied'));

    updateStatus(permissions.request(name));
    return appState.subscribe(state => {
      if (state === 'active') {
        updateStatus(permissions.check(name));
      }
    });
  }, [appState, name, permissions]);

  return status;
};

export default usePermission;
