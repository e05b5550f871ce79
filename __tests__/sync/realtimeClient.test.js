import { createFakeAdapters } from '../../dev/fakes';
import { createRealtimeClient } from '../../src/sync/realtime/client';
import { acceptSocket } from '../support/phone';
import { advanceTime } from '../support/startStore';

const connectClient = async () => {
  const adapters = createFakeAdapters();
  const onUnauthorized = jest.fn();
  const client = createRealtimeClient({
    WebSocket: adapters.WebSocket,
    url: 'wss://api.arnica.test/ws',
    getToken: async () => 'token',
    onUnauthorized,
  });
  await advanceTime();
  return {
    adapters,
    client,
    onUnauthorized,
    socket: acceptSocket({ adapters }),
    sockets: adapters.WebSocket.instances,
  };
};

it('sends the token in the first frame and not in the URL', async () => {
  const { socket } = await connectClient();

  expect(socket).toMatchObject({
    url: 'wss://api.arnica.test/ws',
    sentFrames: [{ type: 'authenticate', token: 'token' }],
  });
});

it('joins its rooms again after a reconnection', async () => {
  const { adapters, client, socket } = await connectClient();
  client.joinRoom('prescription:1');

  socket.closeFromServer();
  await advanceTime(500);

  expect(acceptSocket({ adapters }).sentFrames).toContainEqual({
    type: 'join',
    room: 'prescription:1',
  });
});

it('stays in a room that another screen has joined', async () => {
  const { client, socket } = await connectClient();
  client.joinRoom('prescription:1');
  const leaveRoom = client.joinRoom('prescription:1');

  leaveRoom();

  expect(socket.sentFrames.map(frame => frame.type)).toEqual([
    'authenticate',
    'join',
  ]);
});

it('waits longer after a second failure', async () => {
  const { sockets } = await connectClient();
  sockets[0].closeFromServer();
  await advanceTime(500);

  sockets[1].closeFromServer();
  await advanceTime(499);

  expect(sockets).toHaveLength(2);
});

it('reconnects when a heartbeat gets no response', async () => {
  const { sockets } = await connectClient();

  await advanceTime(36_000);

  expect(sockets).toHaveLength(2);
});

it('keeps a connection that answers the heartbeat', async () => {
  const { socket, sockets } = await connectClient();
  await advanceTime(25_000);

  socket.receiveFrame({ type: 'pong' });
  await advanceTime(11_000);

  expect(sockets).toHaveLength(1);
});

it('reports the reason of an unauthorized close', async () => {
  const { onUnauthorized, socket } = await connectClient();

  socket.closeFromServer(4401, 'session_revoked');

  expect(onUnauthorized).toHaveBeenCalledWith('session_revoked');
});

it('does not reconnect after stop', async () => {
  const { client, sockets } = await connectClient();

  client.stop();
  await advanceTime(60_000);

  expect(sockets).toHaveLength(1);
});
