import { addListener } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import useAdapters from '../hooks/useAdapters';
import {
  selectIsInBackground,
  selectIsLocked,
} from '../redux/slices/lockSlice';
import { markAsRead, notificationPressed } from '../sync/notifications';
import { navigationRef } from './navigationRef';
import { NOTIFICATION_ROUTES } from './routes';

/** A kind without a screen of its own opens the list. */
const DEFAULT_ROUTE = { name: 'Notifications' };

/** Opens the screen that a pressed notification is about, once the app is unlocked. */
const useNotificationPress = () => {
  const { notifier } = useAdapters();
  const dispatch = useDispatch();
  const isLocked = useSelector(selectIsLocked);
  // A press can arrive before the return to the foreground, which decides on the lock.
  const isInBackground = useSelector(selectIsInBackground);
  const [notification, setNotification] = useState(null);

  useEffect(() => notifier.onPress(setNotification), [notifier]);

  useEffect(
    () =>
      dispatch(
        addListener({
          actionCreator: notificationPressed,
          effect: action => setNotification(action.payload),
        }),
      ),
    [dispatch],
  );

  useEffect(() => {
    if (!notification || isLocked || isInBackground) {
      return;
    }
    const { id, kind, targetId } = notification;
    const route = NOTIFICATION_ROUTES[kind]?.(targetId) ?? DEFAULT_ROUTE;
    setNotification(null);
    // A dose reminder exists only on the phone, and has no `id`.
    if (id) {
      dispatch(markAsRead(id));
    }
    navigationRef.navigate(route.name, route.params, route.options);
  }, [dispatch, isInBackground, isLocked, notification]);
};

export default useNotificationPress;
