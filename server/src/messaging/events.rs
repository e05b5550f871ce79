use serde::Serialize;
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::queries::{self, ThreadRow};
use crate::auth::Caller;
use crate::error::{ApiError, ApiResult};
use crate::infra::event_bus::Room;
use crate::infra::transaction::Transaction;

pub const ROOM_KIND: &str = "thread";

#[derive(Serialize)]
#[serde(tag = "type", rename_all_fields = "camelCase")]
enum ThreadEvent {
    #[serde(rename = "message:new")]
    NewMessage { thread_id: Uuid, message_id: Uuid },
    /// A read marker or `needs_reply` changed.
    #[serde(rename = "thread:updated")]
    Updated { thread_id: Uuid },
}

pub fn queue_message_event(
    transaction: &mut Transaction,
    thread: &ThreadRow,
    message_id: Uuid,
) -> ApiResult<()> {
    transaction.queue_event(
        list_rooms(thread),
        &ThreadEvent::NewMessage { thread_id: thread.id, message_id },
    )
}

pub fn queue_updated_event(transaction: &mut Transaction, thread: &ThreadRow) -> ApiResult<()> {
    transaction.queue_event(list_rooms(thread), &ThreadEvent::Updated { thread_id: thread.id })
}

/// Returns the thread's room, or 404 if the caller is not a participant.
pub async fn authorize_room(
    connection: &mut MySqlConnection,
    caller: Caller,
    chat_ref: Uuid,
) -> ApiResult<Room> {
    let thread_id =
        queries::find_thread_id(connection, chat_ref).await?.ok_or(ApiError::NotFound)?;
    queries::get_thread(connection, caller, thread_id).await?;
    Ok(Room::new(ROOM_KIND, chat_ref))
}

fn list_rooms(thread: &ThreadRow) -> [Room; 3] {
    [
        Room::for_user(thread.patient_id),
        Room::for_pharmacy(thread.pharmacy_id),
        Room::new(ROOM_KIND, thread.chat_ref),
    ]
}
