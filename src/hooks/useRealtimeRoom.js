import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { joinRoom } from '../sync/realtime/rooms';

/** Receives the events of `room`, once it is defined, while the component is mounted. */
const useRealtimeRoom = room => {
  const dispatch = useDispatch();

  useEffect(() => room && dispatch(joinRoom(room)), [dispatch, room]);
};

export default useRealtimeRoom;
