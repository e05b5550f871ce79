import { useEffect } from 'react';

import useAdapters from '../hooks/useAdapters';
import { navigationRef } from './navigationRef';
import { NOTIFICATION_ROUTES } from './routes';

/** Opens the screen that a pressed system notification is about. */
const useNotificationPress = () => {
  const { notifier } = useAdapters();

  useEffect(
    () =>
      notifier.onPress(({ kind, targetId }) => {
        const route = NOTIFICATION_ROUTES[kind]?.(targetId);
        if (route) {
          navigationRef.navigate(route.name, route.params);
        }
      }),
    [notifier],
  );
};

export default useNotificationPress;
