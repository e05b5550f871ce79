import i18n from '../i18n';

/** Shows each message of the push gateway as a system notification. Returns the stop function. */
export const displayNotifications =
  realtime =>
  (_dispatch, _getState, { adapters }) => {
    const pushGateway = adapters.createPushGateway(realtime);
    pushGateway.register();

    return pushGateway.onMessage(({ id, kind, targetId, text }) =>
      adapters.notifier.displayNotification({
        id,
        title: i18n.t('appName'),
        body: text,
        channelName: i18n.t('account:notificationChannel'),
        data: { kind, targetId },
      }),
    );
  };
