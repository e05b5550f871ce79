use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::io::AsyncWriteExt;
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use super::{TestClient, run_with_timeout};

pub struct TestSocket {
    stream: WebSocketStream<MaybeTlsStream<TcpStream>>,
}

impl TestClient {
    /// Opens a socket and sends nothing.
    pub async fn connect_socket(&self) -> TestSocket {
        let (stream, _) = connect_async(format!("ws://{}/ws", self.address)).await.unwrap();
        TestSocket { stream }
    }

    /// Opens a socket and sends this client's token.
    pub async fn authenticate_socket(&self) -> TestSocket {
        let mut socket = self.connect_socket().await;
        socket.send_frame(json!({ "type": "authenticate", "token": self.access_token })).await;
        socket
    }

    /// Opens a socket that is ready for events.
    pub async fn open_socket(&self) -> TestSocket {
        let mut socket = self.authenticate_socket().await;
        assert_eq!(socket.receive_frame().await, json!({ "type": "ready" }));
        socket
    }
}

impl TestSocket {
    pub async fn send_frame(&mut self, frame: Value) {
        self.stream.send(frame.to_string().into()).await.unwrap();
    }

    /// Writes to the TCP stream, without framing.
    pub async fn send_bytes(&mut self, bytes: &[u8]) {
        self.stream.get_mut().write_all(bytes).await.unwrap();
    }

    /// Returns `None` once the connection is lost.
    pub async fn receive_message(&mut self) -> Option<Message> {
        run_with_timeout(self.stream.next()).await?.ok()
    }

    pub async fn receive_frame(&mut self) -> Value {
        match self.receive_message().await {
            Some(Message::Text(json)) => serde_json::from_str(&json).unwrap(),
            message => panic!("expected a text frame, got {message:?}"),
        }
    }

    /// Returns the server's reply.
    pub async fn join_room(&mut self, room: &str) -> Value {
        self.send_frame(json!({ "type": "join", "room": room })).await;
        self.receive_frame().await
    }

    /// Returns every event published so far, which the server sends before it answers a `ping`.
    pub async fn drain_events(&mut self) -> Vec<Value> {
        self.send_frame(json!({ "type": "ping" })).await;
        let mut events = Vec::new();
        loop {
            match self.receive_frame().await {
                frame if frame["type"] == "pong" => return events,
                frame => events.push(frame),
            }
        }
    }

    pub async fn drain_events_of_type(&mut self, event_type: &str) -> Vec<Value> {
        let mut events = self.drain_events().await;
        events.retain(|event| event["type"] == event_type);
        events
    }

    pub async fn assert_no_events(&mut self) {
        assert_eq!(self.drain_events().await, Vec::<Value>::new());
    }

    /// Asserts that the next message closes the socket with code 4401.
    pub async fn assert_unauthorized(&mut self, expected_reason: &str) {
        match self.receive_message().await {
            Some(Message::Close(Some(frame))) => {
                assert_eq!(u16::from(frame.code), 4401);
                assert_eq!(frame.reason, expected_reason);
            }
            message => panic!("expected a close frame, got {message:?}"),
        }
    }
}
