import { createAction } from '@reduxjs/toolkit';

import { notificationsApi } from '../api/notifications';
import i18n from '../i18n';
import { selectVisibleThreadId } from '../redux/slices/visibleThreadSlice';
import { ignoreError } from '../utils/errors';

const { acknowledgeNotification, markNotificationRead } =
  notificationsApi.endpoints;

/** Asks the navigation to open a notification's screen. Payload: `{ id, kind, targetId }`. */
export const notificationPressed = createAction('notifications/pressed');

export const markAsRead = notificationId =>
  markNotificationRead.initiate({ notificationId }, { track: false });

const displayNotification =
  ({ id, kind, targetId, text }) =>
  async (dispatch, getState, { adapters }) => {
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
    // Without the permission nothing was shown.
    if ((await adapters.permissions.check('notifications')) === 'granted') {
      dispatch(
        acknowledgeNotification.initiate(
          { notificationId: id },
          { track: false },
        ),
      );
    }
  };

/**
 * Shows each message of the push gateway as a system notification. After a failure the message
 * stays unacknowledged, so the server emails it. Returns the stop function.
 */
export const displayNotifications =
  realtime =>
  (dispatch, _getState, { adapters }) => {
    const pushGateway = adapters.createPushGateway(realtime);
    pushGateway.register().catch(ignoreError);

    return pushGateway.onMessage(notification =>
      dispatch(displayNotification(notification)).catch(ignoreError),
    );
  };
