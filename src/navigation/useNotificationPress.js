import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import useAdapters from '../hooks/useAdapters';
import { NOTIFICATION_ROUTES } from './routes';

/** Opens the screen that a pressed system notification is about. */
const useNotificationPress = () => {
  const { notifier } = useAdapters();
  const navigation = useNavigation();

  useEffect(
    () =>
      notifier.onPress(({ kind, targetId }) => {
        const route = NOTIFICATION_ROUTES[kind]?.(targetId);
        if (route) {
          navigation.navigate(route.name, route.params);
        }
      }),
    [navigation, notifier],
  );
};

export default useNotificationPress;
