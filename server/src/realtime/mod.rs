//! The WebSocket that forwards the event bus to the app. `docs/server.md` gives its protocol.

mod connection;
mod frames;
mod handlers;
mod rooms;

use axum::routing::get;
use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().route("/ws", get(handlers::open_socket))
}
