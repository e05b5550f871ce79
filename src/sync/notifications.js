import { createAction } from '@reduxjs/toolkit';

import { notificationsApi } from '../api/notifications';
import i18n from '../i18n';
import { selectVisibleThreadId } from '../redux/slices/visibleThreadSlice';

const { acknowledgeNotification, markNotificationRead } =
  notificationsApi.endpoints;

/** Asks the navigation to open a notification's screen. Payload: `{ id, kind, targetId }`. */
export const notificationPressed = createAction('notifications/pressed');

export const markAsRead = notificationId =>
  markNotificationRead.initiate({ notificationId }, { track: false });

/** Shows each message of the push gateway as a system notification. Returns the stop function. */
export const displayNotifications =
  realtime =>
  (dispatch, getState, { adapters }) => {
    const pushGateway = adapters.createPushGateway(realtime);
    pushGateway.register();

    return pushGateway.onMessage(async ({ id, kind, targetId, text }) => {
      if (targetId && targetId === selectVisibleThreadId(getState())) {
        return;
      }
      await adapters.notifier.displayNotification({
        id,
        title: i18n.t('appName'),
        body: text,
        channelName: i18n.t('account:notificationChannel'),
        data: { id, kind, targetId },
      });
      // Without the permission nothing was shown, so the fallback email must still go out.
      if ((await adapters.permissions.check('notifications')) === 'granted') {
        dispatch(
          acknowledgeNotification.initiate(
            { notificationId: id },
            { track: false },
          ),
        );
      }
    });
  };
