/** Joins `room` on the session's socket. Returns the function that leaves it. */
export const joinRoom =
  room =>
  (_dispatch, _getState, { account }) =>
    account.realtime.joinRoom(room);
