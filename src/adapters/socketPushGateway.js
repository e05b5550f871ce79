/**
 * Receives notifications over the app's own WebSocket, so no vendor sees them.
 * @type {import('./interfaces').CreatePushGateway}
 */
export const createSocketPushGateway = realtimeClient => {
  let isRegistered = false;

  return {
    register: async () => {
      isRegistered = true;
    },
    onMessage: listener =>
      realtimeClient.onEvent(event => {
        if (isRegistered && event.type === 'notification:new') {
          listener(event.notification);
        }
      }),
  };
};
