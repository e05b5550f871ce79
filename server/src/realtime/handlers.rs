//! The transport: the upgrade, size limits, timeouts, and the loop that reads and writes frames.

use std::time::Duration;

use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::ws::{Message, WebSocket, WebSocketUpgrade};
use axum::response::Response;
use tokio::time::{Instant, timeout, timeout_at};

use super::connection::Connection;
use super::frames::{ClientFrame, ServerFrame, build_close_message};
use crate::auth::AuthError;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

const MAX_FRAME_BYTES: usize = 4096;
const AUTHENTICATION_TIMEOUT: Duration = Duration::from_secs(10);
/// A client that sends nothing for this long, not even a `ping`, is considered disconnected.
const IDLE_TIMEOUT: Duration = Duration::from_secs(120);
const SEND_TIMEOUT: Duration = Duration::from_secs(10);

pub async fn open_socket(
    state: AppState,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let upgrade = upgrade
        .map_err(|rejection| ApiError::MalformedRequest(rejection.body_text()))?
        .read_buffer_size(MAX_FRAME_BYTES)
        .write_buffer_size(0)
        .max_frame_size(MAX_FRAME_BYTES)
        .max_message_size(MAX_FRAME_BYTES);
    Ok(upgrade.on_upgrade(async |mut socket| {
        if let Err(error) = serve_socket(&mut socket, state).await {
            send_message(&mut socket, build_close_message(&error)).await;
        }
    }))
}

/// Returns `Ok` when the client is gone, and otherwise the error to close the socket with.
async fn serve_socket(socket: &mut WebSocket, state: AppState) -> ApiResult<()> {
    let token = match receive_frame(socket, Instant::now() + AUTHENTICATION_TIMEOUT).await {
        Some(Ok(ClientFrame::Authenticate { token })) => token,
        Some(_) => return Err(AuthError::Unauthenticated.into()),
        None => return Ok(()),
    };
    let mut connection = Connection::authenticate(state, &token).await?;

    let mut outgoing = Some(ServerFrame::Ready.to_message()?);
    let mut idle_deadline = Instant::now() + IDLE_TIMEOUT;
    loop {
        if let Some(message) = outgoing
            && !send_message(socket, message).await
        {
            return Ok(());
        }
        outgoing = tokio::select! {
            // Events go first, so a `pong` follows every event published before its `ping`.
            biased;
            message = connection.receive_event() => {
                let message = message?;
                connection.check_session_if_due().await?;
                Some(message)
            }
            frame = receive_frame(socket, idle_deadline) => {
                let Some(frame) = frame else { return Ok(()) };
                idle_deadline = Instant::now() + IDLE_TIMEOUT;
                let reply = connection.handle_frame(frame).await?;
                reply.map(|reply| reply.to_message()).transpose()?
            }
        };
    }
}

/// Returns `None` when the socket has closed or failed, or `deadline` has passed.
async fn receive_frame(
    socket: &mut WebSocket,
    deadline: Instant,
) -> Option<serde_json::Result<ClientFrame>> {
    loop {
        let message = timeout_at(deadline, socket.recv()).await.ok()??.ok()?;
        if let Message::Text(json) = message {
            return Some(serde_json::from_str(&json));
        }
    }
}

/// Returns whether the message was written in time.
async fn send_message(socket: &mut WebSocket, message: Message) -> bool {
    let result = timeout(SEND_TIMEOUT, socket.send(message)).await;
    matches!(result, Ok(Ok(())))
}
