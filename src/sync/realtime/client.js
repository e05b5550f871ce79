const INITIAL_BACKOFF_MS = 500;
const MAX_BACKOFF_MS = 30_000;
const HEARTBEAT_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 10_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

const getBackoffDelay = failureCount => {
  const maxDelay = Math.min(
    MAX_BACKOFF_MS,
    INITIAL_BACKOFF_MS * 2 ** failureCount,
  );
  return maxDelay * (0.5 + Math.random() / 2);
};

/**
 * Keeps one authenticated WebSocket open until `stop()`.
 * `getToken()` resolves the access token, or null when none can be obtained.
 * `onUnauthorized(errorCode)` is called when the server rejects the token or ends the session.
 */
export const createRealtimeClient = ({
  WebSocket,
  url,
  getToken,
  onUnauthorized,
}) => {
  const listeners = new Set();
  // A room appears once for each screen that has joined it.
  const rooms = [];
  let socket = null;
  let isReady = false;
  let failureCount = 0;
  let connectionId = 0;
  let timer;

  // One timer suffices: the client awaits either a reconnection, a heartbeat or a response.
  const setTimer = (callback, delay) => {
    clearTimeout(timer);
    timer = setTimeout(callback, delay);
  };

  const sendFrame = frame => socket.send(JSON.stringify(frame));

  const disconnect = () => {
    clearTimeout(timer);
    connectionId += 1;
    isReady = false;
    if (socket) {
      Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
      socket.close();
      socket = null;
    }
  };

  const scheduleReconnect = () => {
    disconnect();
    setTimer(connect, getBackoffDelay(failureCount));
    failureCount += 1;
  };

  const sendHeartbeat = () => {
    sendFrame({ type: 'ping' });
    setTimer(scheduleReconnect, RESPONSE_TIMEOUT_MS);
  };

  const handleMessage = message => {
    const event = JSON.parse(message.data);
    setTimer(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    if (event.type === 'ready') {
      isReady = true;
      failureCount = 0;
      new Set(rooms).forEach(room => sendFrame({ type: 'join', room }));
    }
    listeners.forEach(listener => listener(event));
  };

  const handleClose = ({ code, reason }) => {
    scheduleReconnect();
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      onUnauthorized(reason);
    }
  };

  const connect = async () => {
    disconnect();
    const expectedConnectionId = connectionId;
    const token = await getToken();
    if (connectionId !== expectedConnectionId) {
      return;
    }
    if (!token) {
      scheduleReconnect();
      return;
    }

    socket = new WebSocket(url);
    socket.onopen = () => sendFrame({ type: 'authenticate', token });
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
    setTimer(scheduleReconnect, RESPONSE_TIMEOUT_MS);
  };

  const onEvent = listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };

  /** Calls `listener` whenever events may have been missed: after a connection and after a lag. */
  const onReady = listener =>
    onEvent(({ type }) => {
      if (type === 'ready' || type === 'lagged') {
        listener();
      }
    });

  /** Joins `room`, also after each reconnection. Returns the function that leaves it. */
  const joinRoom = room => {
    if (isReady && !rooms.includes(room)) {
      sendFrame({ type: 'join', room });
    }
    rooms.push(room);

    return () => {
      rooms.splice(rooms.indexOf(room), 1);
      if (isReady && !rooms.includes(room)) {
        sendFrame({ type: 'leave', room });
      }
    };
  };

  connect();
  return { joinRoom, onEvent, onReady, reconnect: connect, stop: disconnect };
};
