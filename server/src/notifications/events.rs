use serde::Serialize;
use uuid::Uuid;

use super::models::Notification;
use crate::error::ApiResult;
use crate::infra::event_bus::Room;
use crate::infra::transaction::Transaction;

#[derive(Serialize)]
#[serde(tag = "type")]
enum NotificationEvent {
    #[serde(rename = "notification:new")]
    New { notification: Notification },
    #[serde(rename = "notification:updated")]
    Updated,
}

/// Has the user's phones raise a system notification.
pub fn queue_new_event(
    transaction: &mut Transaction,
    user_id: Uuid,
    notification: Notification,
) -> ApiResult<()> {
    transaction.queue_event([Room::for_user(user_id)], &NotificationEvent::New { notification })
}

/// Has the user's phones refetch the list silently.
pub fn queue_updated_event(transaction: &mut Transaction, user_id: Uuid) -> ApiResult<()> {
    transaction.queue_event([Room::for_user(user_id)], &NotificationEvent::Updated)
}
