const NORMAL_CLOSURE = 1000;
const ABNORMAL_CLOSURE = 1006;

/** Returns a WebSocket class whose `instances` a test drives from the server's side. */
export const createFakeWebSocketClass = () =>
  class FakeWebSocket {
    static CONNECTING = 0;
    static OPEN = 1;
    static CLOSED = 3;
    static instances = [];

    readyState = FakeWebSocket.CONNECTING;
    /** The frames that the client sent, parsed from JSON. */
    sentFrames = [];

    constructor(url) {
      this.url = url;
      FakeWebSocket.instances.push(this);
    }

    dispatchEvent(event) {
      this[`on${event.type}`]?.(event);
    }

    send(data) {
      if (this.readyState === FakeWebSocket.CONNECTING) {
        throw new Error('send() was called while readyState is CONNECTING');
      }
      this.sentFrames.push(JSON.parse(data));
    }

    close(code = NORMAL_CLOSURE, reason = '') {
      if (this.readyState !== FakeWebSocket.CLOSED) {
        this.closeFromServer(code, reason);
      }
    }

    acceptConnection() {
      this.readyState = FakeWebSocket.OPEN;
      this.dispatchEvent(new Event('open'));
    }

    receiveFrame(frame) {
      this.dispatchEvent(
        Object.assign(new Event('message'), { data: JSON.stringify(frame) }),
      );
    }

    closeFromServer(code = ABNORMAL_CLOSURE, reason = '') {
      this.readyState = FakeWebSocket.CLOSED;
      this.dispatchEvent(Object.assign(new Event('close'), { code, reason }));
    }
  };
