//! The state of one authenticated socket: its session and its rooms.

use std::collections::HashMap;

use axum::extract::ws::Message;
use chrono::{DateTime, TimeDelta, Utc};

use super::frames::{ClientFrame, ServerFrame};
use super::rooms::authorize_room;
use crate::auth::{AuthError, Caller, SessionEvent};
use crate::error::{ApiError, ApiResult};
use crate::infra::event_bus::{Delivery, Room, Subscriber};
use crate::state::AppState;

const MAX_JOINED_ROOMS: usize = 100;
/// Catches a session that ended without an event: by its timeout, or from another process.
const SESSION_CHECK_INTERVAL: TimeDelta = TimeDelta::minutes(5);

pub struct Connection {
    state: AppState,
    caller: Caller,
    session_checked_at: DateTime<Utc>,
    session_subscriber: Subscriber,
    event_subscriber: Subscriber,
    /// The rooms that the client asked for, by the name that it used.
    joined_rooms: HashMap<String, Room>,
}

impl Connection {
    pub async fn authenticate(state: AppState, token: &str) -> ApiResult<Self> {
        let now = state.clock.now();
        let session_id = state.signing_key.verify_access_token(token, now)?;
        // Subscribing before the check leaves no gap in which a revocation could be missed.
        let mut session_subscriber = state.database.event_bus.create_subscriber();
        session_subscriber.join_room(Room::for_session(session_id));
        let caller = state.session_checker.check_session(session_id, now).await?;

        let mut event_subscriber = state.database.event_bus.create_subscriber();
        event_subscriber.join_room(Room::for_user(caller.user_id));
        if let Some(pharmacy_id) = caller.pharmacy_id {
            event_subscriber.join_room(Room::for_pharmacy(pharmacy_id));
        }
        Ok(Self {
            state,
            caller,
            session_checked_at: now,
            session_subscriber,
            event_subscriber,
            joined_rooms: HashMap::new(),
        })
    }

    /// Waits for the next event to forward, and fails when the session ends. Cancel-safe.
    pub async fn receive_event(&mut self) -> ApiResult<Message> {
        tokio::select! {
            // The session is polled first, so that no event follows its end.
            biased;
            Delivery::Event(json) = self.session_subscriber.receive_event() => {
                let SessionEvent::Ended { reason } =
                    serde_json::from_str(&json).map_err(anyhow::Error::from)?;
                Err(AuthError::from(reason).into())
            }
            delivery = self.event_subscriber.receive_event() => match delivery {
                Delivery::Event(json) => Ok(Message::Text(json)),
                Delivery::Lagged => {
                    // The missed events may include the end of the session.
                    self.session_checked_at = DateTime::UNIX_EPOCH;
                    ServerFrame::Lagged.to_message()
                }
            },
        }
    }

    /// Returns the reply, if the frame has one. A refused frame leaves the socket open.
    pub async fn handle_frame(
        &mut self,
        frame: serde_json::Result<ClientFrame>,
    ) -> ApiResult<Option<ServerFrame>> {
        self.check_session_if_due().await?;
        Ok(match frame {
            Ok(ClientFrame::Ping) => Some(ServerFrame::Pong),
            Ok(ClientFrame::Join { room }) => Some(match self.join_room(&room).await {
                Ok(()) => ServerFrame::Joined { room },
                Err(error) => ServerFrame::from_error(Some(room), &error),
            }),
            Ok(ClientFrame::Leave { room }) => {
                if let Some(room) = self.joined_rooms.remove(&room) {
                    self.event_subscriber.leave_room(room);
                }
                None
            }
            Ok(ClientFrame::Authenticate { .. }) | Err(_) => {
                let error = ApiError::MalformedRequest("Unexpected frame".to_owned());
                Some(ServerFrame::from_error(None, &error))
            }
        })
    }

    async fn join_room(&mut self, name: &str) -> ApiResult<()> {
        if self.joined_rooms.len() >= MAX_JOINED_ROOMS && !self.joined_rooms.contains_key(name) {
            let message = format!("a socket joins at most {MAX_JOINED_ROOMS} rooms");
            return Err(ApiError::for_field("room", message));
        }
        let mut connection = self.state.database.acquire().await?;
        let room = authorize_room(&mut connection, self.caller, name).await?;
        self.event_subscriber.join_room(room);
        self.joined_rooms.insert(name.to_owned(), room);
        Ok(())
    }

    /// A pharmacist's session is always due, since `staff deactivate` runs in another process.
    pub async fn check_session_if_due(&mut self) -> ApiResult<()> {
        let now = self.state.clock.now();
        let is_pharmacist = self.caller.pharmacy_id.is_some();
        if is_pharmacist || now - self.session_checked_at >= SESSION_CHECK_INTERVAL {
            self.state.session_checker.check_session(self.caller.session_id, now).await?;
            self.session_checked_at = now;
        }
        Ok(())
    }
}
