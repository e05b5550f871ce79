import { useEffect, useState } from 'react';

import useAdapters from './useAdapters';

/** Requests `name` on mount, and checks it again on return from the settings. Null until answered. */
const usePermission = name => {
  const { appState, permissions } = useAdapters();
  const [status, setStatus] = useState(null);

  useEffect(() => {
    permissions.request(name).then(setStatus);
    return appState.subscribe(state => {
      if (state === 'active') {
        permissions.check(name).then(setStatus);
      }
    });
  }, [appState, name, permissions]);

  return status;
};

export default usePermission;
